import type { CancelReason } from '@rehab-sport/contract';
import { useState } from 'react';
import { t } from '@/i18n';
import type { Booking } from '@/schedule/bookings';
import { Notice } from '../notice';
import { Sheet } from '../sheet';
import { ConfirmChange } from './confirm-change';
import { ReasonPicker } from './reason-picker';
import { AppointmentBox } from './time-box';

export function ExcuseSheet({ booking }: { booking: Booking }) {
  const [reason, setReason] = useState<CancelReason>();
  return (
    <Sheet icon="chatbubble" title={t('excuse.question')}>
      <AppointmentBox booking={booking} />
      <ConfirmChange
        wish={{ appointment: booking, kind: 'excuse', reason }}
        label={t('excuse.confirm')}
        keepLabel={t('excuse.keep')}
      >
        <Notice tone="warning" text={t('excuse.noCancellation')} />
        <ReasonPicker reason={reason} onChange={setReason} />
      </ConfirmChange>
    </Sheet>
  );
}

export const WithdrawSheet = ({ booking }: { booking: Booking }) => (
  <Sheet icon="arrow-undo" title={t('excuse.withdrawQuestion')}>
    <AppointmentBox booking={booking} />
    <ConfirmChange
      wish={{ appointment: booking, kind: 'withdraw' }}
      label={t('excuse.withdrawConfirm')}
      keepLabel={t('excuse.keep')}
    />
  </Sheet>
);
