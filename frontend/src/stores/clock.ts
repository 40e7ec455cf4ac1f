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

/** The next minute, or before it the very instant of a deadline, start or end. */
const nextTick = (now: number) =>
  Math.min(now - (now % MINUTE_MS) + MINUTE_MS, nextTurningPoint(scheduleOf(useSynced.getState()).bookings, now));

/** A new time draws every screen anew, so they get one only when it changes what they show. Returns the way to stop. */
export function runClock() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick() {
    const [{ now, zone }, shown] = [reading(), useClock.getState()];
    if (now < shown.now || now >= nextTick(shown.now) || zone !== shown.zone) useClock.setState({ now, zone });
    clearTimeout(timer);
    timer = setTimeout(tick, nextTick(now) - now);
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
