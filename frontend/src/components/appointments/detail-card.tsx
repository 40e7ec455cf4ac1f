import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useProgramme } from '@/hooks/use-programmes';
import { useUncoveredIds } from '@/hooks/use-remarks';
import { t } from '@/i18n';
import { type Booking, isRunning } from '@/schedule/bookings';
import { stepHeadline } from '@/schedule/history';
import { stepsOf } from '@/schedule/last-seen';
import { useZone } from '@/stores/clock';
import { notBelowTitle, space } from '@/theme';
import { differsFromGermanTime, germanClock, germanDay } from '@/utils/calendar';
import { doneText, typeText } from '@/utils/programme-texts';
import { dayHeadline, joined } from '@/utils/wording';
import { Card, Divider } from '../card';
import { StatusChip } from '../chip';
import { Fact, Remark } from '../lines';
import { Notice } from '../notice';
import { Text } from '../text';
import { History } from './history';

export function DetailCard({ booking, now }: { booking: Booking; now: number }) {
  const { id, start, end, status, title, trainerName, locationName, locationAddress, link } = booking;
  const [programme, uncovered, { textScale }] = [useProgramme(booking.programmeId), useUncoveredIds(), useLayout()];
  const abroad = differsFromGermanTime(start, useZone());
  const steps = stepsOf(booking);
  useAnnouncement(steps[0]?.by === 'facility' ? stepHeadline(steps[0], now) : undefined);
  return (
    <Card>
      <View style={styles.when}>
        <StatusChip status={status} />
        <Text variant={notBelowTitle('hero', textScale)} level={2}>
          {dayHeadline(germanDay(start), now)}
        </Text>
        <Text variant={notBelowTitle('heading', textScale)}>
          {joined([
            `${germanClock(start)} – ${germanClock(end)}`,
            abroad && t('time.german'),
            isRunning(booking, now) && t('next.now'),
          ])}
        </Text>
        {link.whose ? <Remark icon="person" text={t('detail.for', { name: link.whose })} /> : null}
      </View>
      <History steps={steps} now={now} />
      {uncovered.has(id) && <Notice tone="error" title={t('week.notCovered')} text={t('detail.notCoveredAdvice')} />}
      {steps.at(-1)?.by !== 'facility' && <Divider />}
      <Fact icon="fitness" title={title} text={programme && joined([typeText(programme), doneText(programme)])} />
      <Fact icon="person" title={trainerName} text={t('detail.trainer')} />
      <Fact icon="location" title={joined([locationName, link.facility.name])} text={locationAddress} />
    </Card>
  );
}

const styles = StyleSheet.create({ when: { gap: space.tight } });
