import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useOwnChanges } from '@/hooks/use-own-changes';
import { t } from '@/i18n';
import { isAllowed } from '@/schedule/actions';
import type { Booking } from '@/schedule/bookings';
import { type Alike, groupAlike, maySendAgain, needsFacility, noteText } from '@/schedule/change-texts';
import { dismissChanges, submitChanges, type Wish } from '@/services/appointment-changes';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { useBookings } from '@/stores/synced';
import { openAppointment, openReplacement, openSlot } from '@/utils/navigation';
import { Button } from '../button';
import { Notice } from '../notice';
import { holdTaps } from '../tap-guard';
import { dial } from './refusal';

function sendAgain(alike: Alike) {
  holdTaps();
  void submitChanges(
    alike.map(({ booking, change: { kind, reason } }) => ({ appointment: booking, kind, reason }) as Wish),
  );
}

/** The one thing that she most likely wants to do next. On the appointment's own screens, most of them stand below. */
function wayOn(alike: Alike, now: number, onItsScreen: boolean) {
  const [first] = alike;
  const { id, slotId, link } = first.booking;
  if (alike.every((told) => maySendAgain(told, now)))
    return { label: t('change.sendAgain'), onPress: () => sendAgain(alike), needsInternet: true };
  if (onItsScreen) return undefined;

  const phone = needsFacility(first, now) && link.facility.phonePublic;
  if (phone) return { label: t('actions.call'), onPress: () => dial(phone) };
  if (first.change.state === 'failed') return { label: t('change.show'), onPress: () => openAppointment(id) };
  if (alike.length > 1 || first.change.state === 'open' || !isAllowed(first.booking, 'rebook', now)) return undefined;
  return slotId
    ? { label: t('rebook.takePart'), onPress: () => openSlot(id, 'rebook', slotId), needsInternet: true }
    : { label: t('rebook.replace'), onPress: () => openReplacement(id), needsInternet: true };
}

/** One that is still open cannot be closed. */
function Note({ alike, onItsScreen = false }: { alike: Alike; onItsScreen?: boolean }) {
  const [now, offline] = [useNow(), useOffline()];
  const next = wayOn(alike, now, onItsScreen);
  const close = () => dismissChanges((change) => alike.some((told) => told.change === change));
  return (
    <Notice
      {...noteText(alike, now)}
      onClose={alike[0].change.state === 'open' ? undefined : close}
      action={
        next && (
          <Button kind="outline" label={next.label} disabled={offline && next.needsInternet} onPress={next.onPress} />
        )
      }
    />
  );
}

/** A success counts as seen when she leaves the screen that told it. A failure stays until she closes it. */
function useSuccessSeenOnLeaving(id?: string) {
  useFocusEffect(
    useCallback(
      () => () => dismissChanges(({ state, appointmentId }) => state === 'done' && (!id || appointmentId === id)),
      [id],
    ),
  );
}

/** What became of all her changes. */
export function ChangeNotes() {
  const groups = groupAlike(useOwnChanges(useBookings()), useNow());
  useSuccessSeenOnLeaving();
  return groups.map((alike) => <Note key={alike[0].booking.id} alike={alike} />);
}

/** What became of her change to this appointment. */
export function ChangeNote({ booking }: { booking: Booking }) {
  const [told] = useOwnChanges([booking]);
  useSuccessSeenOnLeaving(booking.id);
  return told ? <Note onItsScreen alike={[told]} /> : null;
}
