import { CANCEL_REASONS, type CancelReason } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '@/i18n';
import { cancelAppointment } from '@/services/appointment-changes';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { goBack } from '@/utils/navigation';
import { actionsAt } from '@/schedule/actions';
import { type Booking } from '@/schedule/bookings';
import { Button } from '../button';
import { Pills } from '../pills';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { ConfirmChange } from './confirm-change';
import { TimeBox } from './time-box';

export function CancelSheet({ booking }: { booking: Booking }) {
  const [reason, setReason] = useState<CancelReason>();
  const [now, offline] = [useNow(), useOffline()];
  const moveInstead = () => router.replace({ pathname: '/appointment/[id]/reschedule', params: { id: booking.id } });

  return (
    <Sheet destructive icon="close" title={t('cancel.question')}>
      <TimeBox
        label={booking.title}
        start={booking.start}
        details={[booking.trainerName, booking.locationName, booking.link.title]}
      />
      <ConfirmChange
        booking={booking}
        action="cancel"
        label={t('cancel.confirm')}
        send={() => cancelAppointment(booking, reason).then(() => true)}
      >
        <Text variant="strong">{t('cancel.reason')}</Text>
        <Pills<CancelReason | undefined>
          label={t('cancel.reason')}
          options={CANCEL_REASONS.map((value) => ({ value, label: t(`cancel.${value}`) }))}
          chosen={reason}
          onChoose={(value) => setReason(value === reason ? undefined : value)}
        />
        <Text colour="muted">{t('cancel.seenBy')}</Text>
      </ConfirmChange>
      {actionsAt(booking, now).reschedule.allowed && (
        <Button icon="swap-horizontal" label={t('cancel.instead')} disabled={offline} onPress={moveInstead} />
      )}
      <Button kind="outline" label={t('cancel.keep')} onPress={goBack} />
    </Sheet>
  );
}
