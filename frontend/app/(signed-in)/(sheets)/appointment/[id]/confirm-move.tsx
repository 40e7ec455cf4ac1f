import { Redirect } from 'expo-router';
import { MoveSheet } from '@/components/changes/move-sheet';
import { useRouteId } from '@/hooks/use-route-id';
import { useBooking } from '@/stores/synced';
import { useView } from '@/stores/view';

export default function ConfirmMove() {
  const id = useRouteId();
  const booking = useBooking(id);
  const slot = useView(({ chosenSlot }) => chosenSlot);
  return booking && slot ? (
    <MoveSheet booking={booking} slot={slot} />
  ) : (
    <Redirect href={{ pathname: '/appointment/[id]/reschedule', params: { id } }} />
  );
}
