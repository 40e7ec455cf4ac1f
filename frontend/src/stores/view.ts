// What the participant is looking at. None of it outlives the sign-in.
import type { PushPayload } from '@rehab-sport/contract';
import { create } from 'zustand';
import type { Filter } from '@/schedule/week-plan';
import type { Tone } from '@/theme';
import { germanDay, weekOf } from '@/utils/calendar';
import { currentZone, serverNow, useNow } from './clock';
import { useSession } from './session';

interface View {
  /** The week that she paged to, and the day on which she did. */
  paged?: { week: string; on: string };
  filter?: Filter;
  /** The list is to scroll to its top as soon as it is in front. */
  toTop?: boolean;
  report?: { tone: Tone; text: string };
  push?: PushPayload;
}

export const useView = create<View>(() => ({}));

useSession.subscribe(({ epoch }, before) => epoch !== before.epoch && useView.setState({}, true));

export const showWeek = (week: string) => useView.setState({ paged: { week, on: germanDay(serverNow()) } });

/** It holds for that day only: opened on a later one, the app shows the current week. */
export function usePagedWeek() {
  const today = germanDay(useNow());
  return useView(({ paged }) => (paged && paged.on >= today ? paged.week : undefined));
}

export const setFilter = (filter: Filter | undefined) => useView.setState({ filter });

export const showThisWeekFromTop = () => useView.setState({ paged: undefined, toTop: true });

export function showAppointmentAt(start: number) {
  showWeek(weekOf(start, currentZone()));
  useView.setState({ filter: undefined, toTop: true });
}

export const report = (tone: Tone, text: string) => useView.setState({ report: { tone, text } });
