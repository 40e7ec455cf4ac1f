import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { colours, radius, size, space } from '@/theme';
import { differsFromGermanTime } from '@/utils/calendar';
import { joined, longMoment } from '@/utils/wording';
import { Text } from '../text';

interface Props {
  label: string;
  start: number;
  details: string[];
  isNew?: boolean;
}

export function TimeBox({ label, start, details, isNew }: Props) {
  const [now, zone] = [useNow(), useZone()];
  return (
    <View accessible style={[styles.box, isNew && styles.isNew]}>
      <Text colour="muted">{label}</Text>
      <Text variant={isNew ? 'heading' : 'cardTitle'}>
        {joined([longMoment(start, now), differsFromGermanTime(start, zone) && t('time.german')])}
      </Text>
      <Text colour="muted">{joined(details)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
    backgroundColor: colours.well,
  },
  isNew: { backgroundColor: colours.paper, borderWidth: size.line, borderColor: colours.deepTeal },
});
