import { t } from '@/i18n';
import { type Remembered, withName } from '@/schedule/bookings';
import { lostTime } from '@/schedule/last-seen';
import { markSeen } from '@/services/marks';
import { goToAppointments } from '@/utils/navigation';
import { joined, longMoment } from '@/utils/wording';
import { Button } from '../button';
import { StateCard } from '../state-card';
import { holdTaps } from '../tap-guard';

/** Once seen, nothing is left of it, so it waits for her word. */
export function RemovedCard({ appointment, now }: { appointment: Remembered; now: number }) {
  const { startsAt, title } = lostTime(appointment)?.before ?? appointment;
  function acknowledge() {
    holdTaps();
    goToAppointments();
    markSeen([appointment]);
  }
  const what = joined([longMoment(Date.parse(startsAt), now), title]);
  return (
    <StateCard
      icon="close-circle"
      colour="red"
      title={t('detail.removed')}
      text={`${withName(appointment, what)}\n${t('detail.removedBy', { facility: appointment.link.facility.name })}`}
    >
      <Button icon="checkmark" label={t('news.seen')} onPress={acknowledge} />
    </StateCard>
  );
}
