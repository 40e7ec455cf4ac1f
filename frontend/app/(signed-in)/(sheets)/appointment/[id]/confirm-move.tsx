import { ForRoute } from '@/components/changes/for-route';
import { SlotSheet } from '@/components/changes/slot-sheet';

export default function ConfirmMove() {
  return <ForRoute sheet>{(booking) => <SlotSheet booking={booking} action="reschedule" />}</ForRoute>;
}
