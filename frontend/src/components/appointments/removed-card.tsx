import { t } from '@/i18n';
import { type Remembered, withName } from '@/schedule/bookings';
import { lostTime } from '@/schedule/last-seen';
import { markSeen } from '@/services/marks';
import { goToAppointments } from '@/utils/navigation';
import { longMoment } from '@/utils/wording';
import { Button } from '../button';
import { StateCard } from '../state-card';
import { holdTaps } from '../tap-guard';
import { Text } from '../text';

/** Once seen, nothing is left of it, so it waits for her word. */
export function RemovedCard({ appointment, now }: { appointment: Remembered; now: number }) {
  const { startsAt, title } = lostTime(appointment)?.before ?? appointment;
  function acknowledge() {
    holdTaps();
    goToAppointments();
    markSeen([appointment]);
  }
  return (
    <StateCard icon="close-circle" colour="red" title={t('detail.removed')}>
      <Text variant="cardTitle" centred>
        {withName(appointment, longMoment(Date.parse(startsAt), now))}
      </Text>
      <Text colour="muted" centred>
        {t('detail.removedBy', { title, facility: appointment.link.facility.name })}
      </Text>
      <Button icon="checkmark" label={t('news.seen')} onPress={acknowledge} />
    </StateCard>
  );
}
