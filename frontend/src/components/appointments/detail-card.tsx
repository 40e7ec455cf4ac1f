import { StyleSheet, View } from 'react-native';
import { useProgramme } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { useZone } from '@/stores/clock';
import { space } from '@/theme';
import { historyLines } from '@/schedule/history';
import { differsFromGermanTime, germanClock, germanDay } from '@/utils/calendar';
import { doneText } from '@/utils/programme-texts';
import { type Booking, isRunning } from '@/schedule/bookings';
import { joined, longDay } from '@/utils/wording';
import { Card, Divider } from '../card';
import { StatusChip } from '../chip';
import { Fact } from '../lines';
import { Text } from '../text';

export function DetailCard({ booking, now }: { booking: Booking; now: number }) {
  const { start, end, status, title, trainerName, locationName, locationAddress, link } = booking;
  const programme = useProgramme(booking.programmeId);
  const abroad = differsFromGermanTime(start, useZone());
  return (
    <Card>
      <View aria-live="polite" style={styles.when}>
        <StatusChip status={status} />
        <Text variant="hero" level={2}>
          {longDay(germanDay(start), now)}
        </Text>
        <Text variant="heading">
          {joined([
            `${germanClock(start)} – ${germanClock(end)}`,
            abroad && t('time.german'),
            isRunning(booking, now) && t('next.now'),
          ])}
        </Text>
        {historyLines(booking, now).map((line) => (
          <Text key={line} colour="muted">
            {line}
          </Text>
        ))}
      </View>
      <Divider />
      <Fact
        icon="fitness"
        title={title}
        text={programme && joined([t(`programme.${programme.type}`), doneText(programme)])}
      />
      <Fact icon="person" title={trainerName} text={t('detail.trainer')} />
      <Fact icon="location" title={joined([locationName, link.title])} text={locationAddress} />
    </Card>
  );
}

const styles = StyleSheet.create({ when: { gap: space.tight } });
