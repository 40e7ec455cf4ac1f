import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { DetailCard } from '@/components/appointments/detail-card';
import { RemovedCard } from '@/components/appointments/removed-card';
import { ActionsCard } from '@/components/changes/actions-card';
import { ChangeNote } from '@/components/changes/change-notes';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { useRemovedBookings } from '@/hooks/use-news';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import { markSeen } from '@/services/marks';
import { useNow } from '@/stores/clock';
import { useBooking, useEndedLinks } from '@/stores/synced';
import { goToAppointments } from '@/utils/navigation';

export default function AppointmentDetail() {
  const id = useRouteId();
  const [booking, now, focused] = [useBooking(id), useNow(), useIsFocused()];
  const removed = useRemovedBookings().find((appointment) => appointment.id === id);
  useEffect(() => {
    if (booking && focused) markSeen([booking]);
  }, [booking, focused]);
  // The push about an erasure names the ended link, whose notice is on the Appointments tab.
  const isEndedLink = useEndedLinks().some((link) => link.id === id);
  useEffect(() => {
    if (isEndedLink) goToAppointments();
  }, [isEndedLink]);

  return (
    <Screen title={t('detail.title')}>
      {booking && (
        <>
          <ChangeNote booking={booking} />
          <DetailCard booking={booking} now={now} />
          <ActionsCard booking={booking} now={now} />
        </>
      )}
      {!booking && (removed ? <RemovedCard appointment={removed} now={now} /> : <MissingCard />)}
    </Screen>
  );
}
