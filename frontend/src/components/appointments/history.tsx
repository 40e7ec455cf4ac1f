import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { fieldChanges, notesOf, stepHeadline } from '@/schedule/history';
import type { Step } from '@/schedule/last-seen';
import { colours, radius, space } from '@/theme';
import { atMoment } from '@/utils/wording';
import { Text } from '../text';

const LABEL_WIDTH = 64;

/** What a step changed, old and new, and what the facility wrote about it. */
export function StepDetails({ step, now }: { step: Step; now: number }) {
  const { cramped, textScale } = useLayout();
  return (
    <>
      {fieldChanges(step, now).map(({ label, from, to, spoken }) => (
        // A screen reader would pass over the stroke and the arrow.
        <View key={label} accessible role="group" aria-label={spoken} style={!cramped && styles.field}>
          <Text colour="muted" style={[styles.label, { minWidth: LABEL_WIDTH * textScale }]}>
            {label}
          </Text>
          <View style={styles.values}>
            <Text colour="muted" style={styles.struck}>
              {from}
            </Text>
            <Text variant="strong">{`→ ${to}`}</Text>
          </View>
        </View>
      ))}
      {notesOf(step).map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </>
  );
}

/** Newest first. What the facility did stands out; her own changes are a line each. */
export function History({ steps, now }: { steps: readonly Step[]; now: number }) {
  return steps.map((step) => {
    const { version = 0, changedAt } = step.changes.at(-1) ?? {};
    const isMinor = step.by === 'participant' || step.kind === 'none';
    return isMinor ? (
      <Text key={version} colour="muted">
        {stepHeadline(step, now)}
      </Text>
    ) : (
      <View key={version} style={styles.box}>
        <Text variant="strong">{stepHeadline(step, now)}</Text>
        <StepDetails step={step} now={now} />
        {changedAt ? (
          <Text variant="small" colour="muted">
            {t('history.at', { when: atMoment(Date.parse(changedAt), now) })}
          </Text>
        ) : null}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  box: { gap: space.tight, padding: space.gap, borderRadius: radius.control, backgroundColor: colours.amberWash },
  field: { flexDirection: 'row', gap: space.small },
  label: { flexShrink: 0 },
  values: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.snug },
  struck: { textDecorationLine: 'line-through' },
});
