import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { fontStyle } from '@/platform/typography';
import { colours, radius, size, space } from '@/theme';
import { RoundButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface FieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  icon: IconName;
  hint?: string;
  /** Returns what is wrong, if anything is. */
  check?(text: string, values: Values): string | undefined;
}

export function FieldError({ text }: { text: string | undefined }) {
  useAnnouncement(text);
  return text ? (
    <Text role="alert" variant="strong" colour="red">
      {text}
    </Text>
  ) : null;
}

export function Field<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  hint,
  check,
  secureTextEntry,
  onChangeText,
  ...input
}: FieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: check } });
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const error = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        <Icon name={icon} colour="muted" />
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secureTextEntry && !revealed}
          style={styles.input}
          {...input}
        />
        {secureTextEntry && (
          <RoundButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'fields.hide' : 'fields.show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError text={error} />
      {hint && !error ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.gap,
    paddingRight: space.hair,
    borderWidth: size.line,
    borderColor: colours.muted,
    borderRadius: radius.control,
  },
  focused: { borderColor: colours.deepTeal, boxShadow: `0 0 0 ${size.line}px ${colours.deepTeal}` },
  wrong: { borderColor: colours.red },
  // The box shows the focus, in place of the browser's outline.
  input: {
    ...fontStyle('body'),
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
