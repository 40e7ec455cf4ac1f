// What the participant is looking at. None of it outlives the sign-in.
import type { PushPayload, Slot } from '@rehab-sport/contract';
import { create } from 'zustand';
import type { Tone } from '@/theme';
import { addDays, germanDay, weekOf } from '@/utils/calendar';
import { currentWeek, currentZone } from './clock';
import { useSession } from './session';

interface View {
  /** Absent while the list follows the current week. */
  week?: string;
  linkFilter?: string;
  /** Which of the swipeable strip's pages is in view, once it has found its place. */
  stripPage?: number;
  /** A new object for each request, so that the same day can be asked for twice. */
  scrollTo?: { day?: string };
  report?: { tone: Tone; text: string };
  chosenSlot?: Slot;
  /** The appointment whose chosen slot was taken by someone else. */
  slotLostFor?: string;
  push?: PushPayload;
}

export const useView = create<View>(() => ({}));

useSession.subscribe(({ epoch }, before) => epoch !== before.epoch && useView.setState({}, true));

export const showWeek = (week: string | undefined) => useView.setState({ week });

export const stepWeek = (weeks: number) => showWeek(addDays(useView.getState().week ?? currentWeek(), 7 * weeks));

export const showThisWeekFromTop = () => useView.setState({ week: undefined, scrollTo: {} });

export const showAppointmentAt = (start: number) =>
  useView.setState({ week: weekOf(start, currentZone()), linkFilter: undefined, scrollTo: { day: germanDay(start) } });

export const report = (tone: Tone, text: string) => useView.setState({ report: { tone, text } });
