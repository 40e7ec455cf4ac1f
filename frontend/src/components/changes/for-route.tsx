import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import type { Booking } from '@/schedule/bookings';
import { useBooking } from '@/stores/synced';
import { Screen } from '../screen';
import { MissingCard } from '../state-card';

/** Finds the route's appointment. Where that is gone, a screen says so, and a sheet gives way to one that does. */
export function ForRoute({ sheet, children }: { sheet?: boolean; children(booking: Booking): ReactNode }) {
  const id = useRouteId();
  const booking = useBooking(id);
  if (booking) return children(booking);
  if (sheet) return <Redirect href={{ pathname: '/appointment/[id]', params: { id } }} />;
  return (
    <Screen title={t('detail.title')}>
      <MissingCard />
    </Screen>
  );
}
