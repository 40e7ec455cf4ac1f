import type { CancelReason } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '@/i18n';
import { isAllowed } from '@/schedule/actions';
import type { Booking } from '@/schedule/bookings';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { actionRoute } from '@/utils/navigation';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { ConfirmChange } from './confirm-change';
import { ReasonPicker } from './reason-picker';
import { AppointmentBox } from './time-box';

/** The second comes up if cancelling closes while the sheet is open. */
const OTHER_WAYS = [
  { kind: 'reschedule', icon: 'swap-horizontal', label: t('cancel.instead') },
  { kind: 'excuse', icon: 'chatbubble', label: t('excuse.tell') },
] as const;

export function CancelSheet({ booking }: { booking: Booking }) {
  const [reason, setReason] = useState<CancelReason>();
  const [now, offline] = [useNow(), useOffline()];
  const instead = OTHER_WAYS.filter(({ kind }) => isAllowed(booking, kind, now)).map(({ kind, ...look }) => (
    <Button key={kind} {...look} disabled={offline} onPress={() => router.replace(actionRoute(booking.id, kind))} />
  ));

  return (
    <Sheet destructive icon="close" title={t('cancel.question')}>
      <AppointmentBox booking={booking} />
      <ConfirmChange
        wish={{ appointment: booking, kind: 'cancel', reason }}
        label={t('cancel.confirm')}
        keepLabel={t('cancel.keep')}
        instead={instead}
      >
        <ReasonPicker reason={reason} onChange={setReason} />
      </ConfirmChange>
    </Sheet>
  );
}
