import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, type Slot } from '@rehab-sport/contract';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Booking } from '@/schedule/bookings';
import { changes } from '@/services/api';
import { serverNow, useNow } from '@/stores/clock';
import { useConnection, useOffline } from '@/stores/connection';
import { useSynced } from '@/stores/synced';

interface Offers {
  /** The appointment, and its version. */
  subject?: string;
  slots?: Slot[];
  failed?: boolean;
  /** The number of the request that they came from. A slow old reply never replaces a newer one. */
  ticket: number;
}

/** Those of the appointment last looked at, so that its detail, its list and its sheet show the same at once. */
const useOffers = create<Offers>(() => ({ ticket: 0 }));
let lastTicket = 0;

async function load(id: string, subject: string) {
  const ticket = ++lastTicket;
  const slots = await changes.listSlots(id).catch(() => undefined);
  useOffers.setState((shown) => {
    if (ticket < shown.ticket) return shown;
    return { subject, ticket, failed: !slots, slots: slots ?? (shown.subject === subject ? shown.slots : undefined) };
  });
  return slots;
}

const dropSlotsUntil = (instant: string) =>
  useOffers.setState(({ slots }) => ({ slots: slots?.filter(({ startsAt }) => startsAt > instant) }));

/** The slots that an appointment could take, fetched anew whenever they may have changed. */
export function useSlots({ id, version }: Booking, wanted = true) {
  const subject = `${id} ${version}`;
  const offers = useOffers();
  const { slots, failed } = offers.subject === subject ? offers : ({} as Partial<Offers>);
  const [now, offline, active] = [useNow(), useOffline(), useIsFocused() && wanted];
  const slotChanges = useConnection((connection) => connection.slotChanges);
  // Her prescription and her other appointments limit the offers too.
  const programmes = useSynced(({ data }) => data?.programmes);
  const appointments = useSynced(({ data }) => data?.appointments);

  useEffect(() => {
    if (active) void load(id, subject);
  }, [id, subject, active, offline, slotChanges, programmes, appointments]);

  // Nobody tells the app that a slot has started.
  const firstStart = slots?.[0]?.startsAt;
  useEffect(() => {
    if (!firstStart || Date.parse(firstStart) > now + MINUTE_MS) return;
    const timer = setTimeout(() => dropSlotsUntil(firstStart), Date.parse(firstStart) - serverNow());
    return () => clearTimeout(timer);
  }, [firstStart, now]);

  return { slots, failed, reload: () => load(id, subject) };
}
