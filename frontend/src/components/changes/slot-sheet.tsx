import type { Slot } from '@rehab-sport/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useProgramme } from '@/hooks/use-programmes';
import { useSlots } from '@/hooks/use-slots';
import { t } from '@/i18n';
import { refusalApartFromSlots } from '@/schedule/action-texts';
import type { Booking } from '@/schedule/bookings';
import { previewMove } from '@/schedule/move-preview';
import type { SlotAction } from '@/schedule/own-change';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { actionRoute, goBack } from '@/utils/navigation';
import { Button } from '../button';
import { Notice } from '../notice';
import { Sheet } from '../sheet';
import { FailedCard, LoadingCard } from '../state-card';
import { Text } from '../text';
import { ConfirmChange } from './confirm-change';
import { Refused } from './refusal';
import { AppointmentBox, SlotBox } from './time-box';

const WORDS = {
  reschedule: { icon: 'swap-horizontal', question: 'move.question', confirm: 'move.confirm', keep: 'move.keep' },
  rebook: { icon: 'calendar', question: 'rebook.question', confirm: 'rebook.confirm', keep: 'rebook.keep' },
  takePart: {
    icon: 'arrow-undo',
    question: 'rebook.takePartQuestion',
    confirm: 'rebook.takePartConfirm',
    keep: 'rebook.keep',
  },
} as const;

function Consequences({ booking, slot }: { booking: Booking; slot: Slot }) {
  const { warnings, cutOffs } = previewMove(booking, slot, {
    bookings: useBookings(),
    programme: useProgramme(booking.programmeId),
    zone: useZone(),
    now: useNow(),
  });
  return (
    <>
      {cutOffs.map((line) => (
        <Text key={line} colour="muted">
          {line}
        </Text>
      ))}
      {warnings.map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
    </>
  );
}

/** Asks before an appointment takes the route's slot: to move, as a replacement, or to take part after all. */
export function SlotSheet({ booking, action }: { booking: Booking; action: SlotAction }) {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const [now, navigation] = [useNow(), useNavigation()];
  const { slots, failed, reload } = useSlots(booking);
  // A slot that leaves the offers stays on the sheet, and the server has the last word on it.
  const offered = slots?.find(({ id }) => id === slotId);
  const [slot, setSlot] = useState(offered);
  if (offered && offered !== slot) setSlot(offered);

  const [isFormer] = useState(action === 'rebook' && slotId === booking.slotId);
  const words = WORDS[isFormer ? 'takePart' : action];
  const refusal = refusalApartFromSlots(booking, action, now);
  const showOthers = () => router.dismissTo(actionRoute(booking.id, action));

  /** One that is still on offer has changed, and the sheet shows how. */
  async function onSlotRefused() {
    const gone = !(await reload())?.some(({ id }) => id === slotId);
    if (gone && navigation.isFocused()) showOthers();
    return gone;
  }

  function withoutSlot() {
    if (!slots) return failed ? <FailedCard onRetry={reload} /> : <LoadingCard />;
    return (
      <>
        <AppointmentBox booking={booking} />
        {refusal ? (
          <Refused {...{ booking, refusal }} />
        ) : (
          <>
            <Notice tone="warning" text={t(isFormer ? 'rebook.placeGone' : 'move.taken')} />
            <Button label={t('offers.show')} onPress={showOthers} />
          </>
        )}
      </>
    );
  }

  function times(chosen: Slot) {
    // A refusal speaks of "this appointment", which she must not take for the slot.
    if (refusal) return <AppointmentBox booking={booking} />;
    if (isFormer) return <SlotBox slot={chosen} booking={booking} />;
    return (
      <>
        <AppointmentBox booking={booking} label={t(action === 'rebook' ? 'rebook.insteadOf' : 'move.from')} />
        <SlotBox slot={chosen} booking={booking} label={t('move.to')} />
      </>
    );
  }

  return (
    <Sheet icon={words.icon} title={t(words.question)}>
      {slot ? (
        <>
          {times(slot)}
          <ConfirmChange
            wish={{ appointment: booking, kind: action, slot }}
            label={t(words.confirm)}
            keepLabel={t(words.keep)}
            onSlotRefused={onSlotRefused}
          >
            <Consequences booking={booking} slot={slot} />
          </ConfirmChange>
        </>
      ) : (
        <>
          {withoutSlot()}
          <Button kind="outline" label={t(words.keep)} onPress={goBack} />
        </>
      )}
    </Sheet>
  );
}
