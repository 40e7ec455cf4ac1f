import { ExcuseSheet } from '@/components/changes/excuse-sheets';
import { ForRoute } from '@/components/changes/for-route';

export default function ConfirmExcuse() {
  return <ForRoute sheet>{(booking) => <ExcuseSheet booking={booking} />}</ForRoute>;
}
