// Every change of hers goes this one way: it is kept before it is sent, and stays until she has seen its outcome.
import type { Appointment, CancelReason, Slot } from '@rehab-sport/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { create } from 'zustand';
import { detailsOf } from '@/schedule/offers';
import { type ChangeKind, type OwnChange, settled, type SlotAction, stillMatters } from '@/schedule/own-change';
import { watchSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import { changes } from './api';
import { codeOf, failureText, mayHaveArrived, RequestFailure } from './failure';
import { storeAppointment, sync } from './sync';

const RESEND_AFTER_MS = [500, 1500];

/** What she confirms, with the appointment and the slot as they were shown to her. */
export type Wish = { appointment: Appointment; reason?: CancelReason } & (
  { kind: SlotAction; slot: Slot } | { kind: Exclude<ChangeKind, SlotAction>; slot?: undefined }
);

/** The changes whose requests are still out. Any other open change waits for a sync to tell what became of it. */
export const useSending = create<{ sending: OwnChange[] }>(() => ({ sending: [] }));

const asChange = ({ appointment: { id, version }, kind, slot, reason }: Wish): OwnChange => ({
  appointmentId: id,
  version,
  kind,
  slotId: slot?.id,
  reason,
  state: 'open',
});

const failed = (change: OwnChange, code: string, words?: string): OwnChange => ({
  ...change,
  state: 'failed',
  failure: { code, words },
});

function keep(fresh: OwnChange[]) {
  const replaced = new Set(fresh.map(({ appointmentId }) => appointmentId));
  useSynced.setState(({ ownChanges }) => ({
    ownChanges: [...ownChanges.filter(({ appointmentId }) => !replaced.has(appointmentId)), ...fresh],
  }));
}

/** `next` gives nothing for a change that is to go. The cache is written only if something differs. */
function revise(next: (change: OwnChange) => OwnChange | undefined) {
  const before = useSynced.getState().ownChanges;
  const ownChanges = before.flatMap((change) => next(change) ?? []);
  if (before.some((change, index) => change !== ownChanges[index])) useSynced.setState({ ownChanges });
}

const appointmentOf = ({ appointmentId }: OwnChange) =>
  useSynced.getState().data?.appointments.find(({ id }) => id === appointmentId);

/** After a sync: finds out what became of changes whose replies were lost, even if the app was closed in between. */
export const settleOwnChanges = () =>
  revise((change) => {
    if (useSending.getState().sending.includes(change)) return change;
    const appointment = appointmentOf(change);
    if (!appointment) return undefined;
    const outcome = settled(change, appointment);
    return stillMatters(outcome, appointment) ? outcome : undefined;
  });

/** She has seen these outcomes. A request that got no reply could still arrive, and that too would have to be told. */
export const dismissChanges = (hasSeen: (change: OwnChange) => boolean) =>
  revise((change) => {
    if (change.state === 'open' || change.seen || !hasSeen(change)) return change;
    return change.failure?.code === 'no_reply' ? { ...change, seen: true } : undefined;
  });

function request({ appointment: { id, version }, kind, slot, reason }: Wish) {
  return kind === 'reschedule' || kind === 'rebook'
    ? changes[kind](id, { slotId: slot.id, version, ...detailsOf(slot) })
    : changes[kind](id, { reason, version });
}

/** The server takes a repeat as the same request, so sending again is the sure way to learn the outcome. */
async function sendUntilAnswered(
  wish: Wish,
  stillSignedIn: () => boolean,
  waits = RESEND_AFTER_MS,
): Promise<Appointment> {
  try {
    return await request(wish);
  } catch (error) {
    const [wait, ...later] = waits;
    if (!mayHaveArrived(error) || wait === undefined) throw error;
    await new Promise((resolve) => setTimeout(resolve, wait));
    if (!stillSignedIn()) throw error;
    return sendUntilAnswered(wish, stillSignedIn, later).catch((next: unknown) => {
      // These say nothing about the request before.
      throw codeOf(next) === 'offline' || codeOf(next) === 'facility_busy' ? new RequestFailure('no_reply') : next;
    });
  }
}

/** The outcome is still open if neither a reply nor a sync came through. */
async function attempt(wish: Wish, stillSignedIn: () => boolean): Promise<OwnChange> {
  const change = asChange(wish);
  try {
    const appointment = await sendUntilAnswered(wish, stillSignedIn);
    if (stillSignedIn()) storeAppointment(appointment);
    return { ...change, state: 'done' };
  } catch (error) {
    const known = mayHaveArrived(error) ? change : failed(change, codeOf(error) ?? 'other', failureText(error));
    const appointment = stillSignedIn() && (await sync(['appointments', 'links'])) && appointmentOf(change);
    return appointment ? settled(known, appointment) : known;
  }
}

/** Sends them one after another, and gives their outcomes: none, if the sign-in has ended meanwhile. */
export async function submitChanges(wishes: Wish[]) {
  const stillSignedIn = watchSession();
  const sent = wishes.map(asChange);
  useSending.setState(({ sending }) => ({ sending: [...sending, ...sent] }));
  keep(sent);

  const outcomes: OwnChange[] = [];
  for (const wish of wishes) {
    const cutOff = !stillSignedIn() || outcomes.some(({ state }) => state === 'open');
    outcomes.push(cutOff ? failed(asChange(wish), 'offline') : await attempt(wish, stillSignedIn));
  }

  useSending.setState(({ sending }) => ({ sending: sending.filter((change) => !sent.includes(change)) }));
  if (!stillSignedIn()) return [];
  keep(outcomes);
  if (outcomes.every(({ state }) => state === 'done'))
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  return outcomes;
}

/** She wanted these cancelled too, but their rules do not let the app try. She is reminded like of any failure. */
export const keepAsNotCancelled = (appointments: Appointment[]) =>
  keep(appointments.map((appointment) => failed(asChange({ appointment, kind: 'cancel' }), 'not_allowed')));
