import { useEffect } from 'react';
import { SlotList } from '@/components/changes/slot-list';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import { useBooking } from '@/stores/synced';
import { useView } from '@/stores/view';

export default function Reschedule() {
  const booking = useBooking(useRouteId());
  useEffect(() => () => useView.setState({ slotLostFor: undefined }), []);
  if (booking) return <SlotList booking={booking} />;
  return (
    <Screen title={t('actions.reschedule')}>
      <MissingCard />
    </Screen>
  );
}
