import { WithdrawSheet } from '@/components/changes/excuse-sheets';
import { ForRoute } from '@/components/changes/for-route';

export default function ConfirmWithdrawal() {
  return <ForRoute sheet>{(booking) => <WithdrawSheet booking={booking} />}</ForRoute>;
}
