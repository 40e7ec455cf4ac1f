import { Redirect } from 'expo-router';
import { CancelSheet } from '@/components/changes/cancel-sheet';
import { useRouteId } from '@/hooks/use-route-id';
import { useBooking } from '@/stores/synced';

export default function ConfirmCancel() {
  const id = useRouteId();
  const booking = useBooking(id);
  return booking ? (
    <CancelSheet booking={booking} />
  ) : (
    <Redirect href={{ pathname: '/appointment/[id]', params: { id } }} />
  );
}
