import type { Slot } from '@rehab-sport/contract';
import { useNavigation } from 'expo-router';
import { useProgramme } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { moveAppointment } from '@/services/appointment-changes';
import { codeOf } from '@/services/failure';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { useView } from '@/stores/view';
import { previewMove } from '@/schedule/move-preview';
import { goBack } from '@/utils/navigation';
import type { Booking } from '@/schedule/bookings';
import { Button } from '../button';
import { Notice } from '../notice';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { ConfirmChange } from './confirm-change';
import { TimeBox } from './time-box';

export function MoveSheet({ booking, slot }: { booking: Booking; slot: Slot }) {
  const navigation = useNavigation();
  const situation = {
    bookings: useBookings(),
    programme: useProgramme(booking.programmeId),
    zone: useZone(),
    now: useNow(),
  };
  const { warnings, cutOffs } = previewMove(booking, slot, situation);

  async function send() {
    try {
      await moveAppointment(booking, slot);
      return true;
    } catch (error) {
      if (codeOf(error) !== 'slot_unavailable') throw error;
      useView.setState({ slotLostFor: booking.id });
      if (navigation.isFocused()) goBack();
      return false;
    }
  }

  return (
    <Sheet icon="swap-horizontal" title={t('move.question')}>
      <TimeBox
        label={t('move.from')}
        start={booking.start}
        details={[booking.title, booking.trainerName, booking.locationName]}
      />
      <TimeBox
        isNew
        label={t('move.to')}
        start={Date.parse(slot.startsAt)}
        details={[slot.title, slot.trainerName, slot.locationName]}
      />
      <ConfirmChange booking={booking} action="reschedule" label={t('move.confirm')} send={send}>
        {cutOffs.map((line) => (
          <Text key={line} colour="muted">
            {line}
          </Text>
        ))}
        {warnings.map((text) => (
          <Notice key={text} tone="warning" text={text} />
        ))}
      </ConfirmChange>
      <Button kind="outline" label={t('move.keep')} onPress={goBack} />
    </Sheet>
  );
}
