import { GERMAN_ZONE, MINUTE_MS } from '@rehab-sport/contract';
import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { nextTurningPoint } from '@/schedule/bookings';
import { scheduleOf, useSynced } from './synced';

/** The phone's clock, corrected by what the server last said. */
export const serverNow = () => Date.now() + useSynced.getState().clockOffset;

const reading = () => ({ now: serverNow(), zone: getCalendars()[0]?.timeZone ?? GERMAN_ZONE });

const useClock = create(reading);
export const useNow = () => useClock(({ now }) => now);
export const useZone = () => useClock(({ zone }) => zone);
export const currentZone = () => useClock.getState().zone;

/** Ticks on each minute, and at the very instant of a deadline, start or end. Returns the way to stop it. */
export function runClock() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    const { now, zone } = reading();
    useClock.setState({ now, zone });
    const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
    clearTimeout(timer);
    timer = setTimeout(
      tick,
      Math.min(nextMinute, nextTurningPoint(scheduleOf(useSynced.getState()).bookings, now)) - now,
    );
  }

  tick();
  const unsubscribe = useSynced.subscribe((synced, before) => {
    if (synced.data !== before.data || synced.clockOffset !== before.clockOffset) tick();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The server read its clock between sending and receiving. An offset that fits is kept, so a slow reply does no harm. */
export function correctedOffset(offset: number, serverTime: number, sentAt: number, receivedAt: number) {
  const fits = sentAt + offset <= serverTime && serverTime <= receivedAt + offset;
  return fits ? offset : Math.round(serverTime - (sentAt + receivedAt) / 2);
}
