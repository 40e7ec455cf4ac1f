// What the participant is looking at. None of it outlives the sign-in.
import type { PushPayload, Slot } from '@rehab-sport/contract';
import { create } from 'zustand';
import type { Tone } from '@/theme';
import { weekOf } from '@/utils/calendar';
import { currentZone } from './clock';
import { useSession } from './session';

interface View {
  /** Absent while the list follows the current week. */
  week?: string;
  linkFilter?: string;
  /** The list is to scroll to its top as soon as it is in front. */
  toTop?: boolean;
  report?: { tone: Tone; text: string };
  chosenSlot?: Slot;
  /** The appointment whose chosen slot was taken by someone else. */
  slotLostFor?: string;
  push?: PushPayload;
}

export const useView = create<View>(() => ({}));

useSession.subscribe(({ epoch }, before) => epoch !== before.epoch && useView.setState({}, true));

export const showWeek = (week: string | undefined) => useView.setState({ week });

export const showThisWeekFromTop = () => useView.setState({ week: undefined, toTop: true });

export const showAppointmentAt = (start: number) =>
  useView.setState({ week: weekOf(start, currentZone()), linkFilter: undefined, toTop: true });

export const report = (tone: Tone, text: string) => useView.setState({ report: { tone, text } });
