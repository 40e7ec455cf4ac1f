import { ForRoute } from '@/components/changes/for-route';
import { SlotList } from '@/components/changes/slot-list';

export default function Rebook() {
  return <ForRoute>{(booking) => <SlotList booking={booking} action="rebook" />}</ForRoute>;
}
