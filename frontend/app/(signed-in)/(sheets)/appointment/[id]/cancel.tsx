import { CancelSheet } from '@/components/changes/cancel-sheet';
import { ForRoute } from '@/components/changes/for-route';

export default function ConfirmCancel() {
  return <ForRoute sheet>{(booking) => <CancelSheet booking={booking} />}</ForRoute>;
}
