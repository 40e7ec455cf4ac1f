import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { DetailCard } from '@/components/appointments/detail-card';
import { ActionsCard } from '@/components/changes/actions-card';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import { refreshAppointment } from '@/services/sync';
import { useNow } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { markSeen, useBooking } from '@/stores/synced';

export default function AppointmentDetail() {
  const id = useRouteId();
  const [booking, now, focused] = [useBooking(id), useNow(), useIsFocused()];
  const slotChanges = useConnection((connection) => connection.slotChanges);
  useEffect(() => void refreshAppointment(id), [id, slotChanges]);
  useEffect(() => {
    if (booking && focused) markSeen(booking);
  }, [booking, focused]);

  return (
    <Screen title={t('detail.title')}>
      {booking ? (
        <>
          <DetailCard booking={booking} now={now} />
          <ActionsCard booking={booking} now={now} />
        </>
      ) : (
        <MissingCard />
      )}
    </Screen>
  );
}
