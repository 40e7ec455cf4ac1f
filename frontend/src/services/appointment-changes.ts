import type { Appointment, CancelReason, Slot } from '@rehab-sport/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from '@/i18n';
import type { UnansweredChange } from '@/stores/cache-format';
import { serverNow } from '@/stores/clock';
import { watchSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import { report, showAppointmentAt } from '@/stores/view';
import { longMoment } from '@/utils/wording';
import { changes } from './api';
import { codeOf, RequestFailure } from './failure';
import { storeAppointment, sync } from './sync';

const RESEND_AFTER_MS = [500, 1500];

let sending = false;

const whenIs = ({ startsAt }: Appointment) => longMoment(Date.parse(startsAt), serverNow());
const storedAppointment = (id: string) =>
  useSynced.getState().data?.appointments.find((appointment) => appointment.id === id);
const mayHaveArrived = (error: unknown) => codeOf(error) === 'no_reply' || codeOf(error) === 'server_error';

function tookEffect({ slotId, version }: UnansweredChange, now: Appointment) {
  if (now.version === version) return false;
  return slotId ? now.slotId === slotId && now.status === 'rescheduled' : now.status === 'cancelled';
}

function announceSuccess(appointment: Appointment) {
  useSynced.setState({ unanswered: undefined });
  showAppointmentAt(Date.parse(appointment.startsAt));
  report('success', t(appointment.status === 'cancelled' ? 'cancel.done' : 'move.done', { when: whenIs(appointment) }));
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/** After a sync: says what became of a change whose reply was lost, even if the app was closed in between. */
export function settleUnansweredChange() {
  const change = useSynced.getState().unanswered;
  if (!change || sending) return;
  const appointment = storedAppointment(change.appointmentId);
  if (appointment && tookEffect(change, appointment)) return announceSuccess(appointment);

  const untouched = appointment?.version === change.version;
  if (appointment && !change.reportedMissing)
    report('warning', t(untouched ? 'change.notMade' : 'change.overtaken', { when: whenIs(appointment) }));
  // While it is untouched the request could still arrive, and that too must be told.
  useSynced.setState({ unanswered: untouched ? { ...change, reportedMissing: true } : undefined });
}

/** The server takes a repeat as the same request, so sending again is the sure way to learn the outcome. */
async function sendUntilAnswered(
  request: () => Promise<Appointment>,
  stillSignedIn: () => boolean,
  waits = RESEND_AFTER_MS,
): Promise<Appointment> {
  try {
    return await request();
  } catch (error) {
    const [wait, ...later] = waits;
    if (!mayHaveArrived(error) || wait === undefined) throw error;
    await new Promise((resolve) => setTimeout(resolve, wait));
    if (!stillSignedIn()) throw error;
    return sendUntilAnswered(request, stillSignedIn, later).catch((next: unknown) => {
      throw codeOf(next) === 'offline' ? new RequestFailure('no_reply') : next;
    });
  }
}

/** Resolves once the list has something to say: done, or not known yet. A refusal is thrown, with the store brought up to date. */
async function submit(change: UnansweredChange, request: () => Promise<Appointment>) {
  const stillSignedIn = watchSession();
  sending = true;
  useSynced.setState({ unanswered: change });
  try {
    const appointment = await sendUntilAnswered(request, stillSignedIn);
    if (!stillSignedIn()) return;
    storeAppointment(appointment);
    announceSuccess(appointment);
  } catch (error) {
    const synced = await sync();
    if (!stillSignedIn()) return;
    const appointment = storedAppointment(change.appointmentId);
    if (appointment && tookEffect(change, appointment)) return announceSuccess(appointment);
    if (!mayHaveArrived(error)) {
      useSynced.setState({ unanswered: undefined });
      throw error;
    }
    sending = false;
    if (synced) settleUnansweredChange();
    else report('warning', t('change.unknown'));
  } finally {
    sending = false;
  }
}

export const moveAppointment = ({ id, version }: Appointment, slot: Slot) =>
  submit({ appointmentId: id, version, slotId: slot.id }, () =>
    changes.reschedule(id, slot.id, { version, startsAt: slot.startsAt }),
  );

export const cancelAppointment = ({ id, version }: Appointment, reason: CancelReason | undefined) =>
  submit({ appointmentId: id, version }, () => changes.cancel(id, reason, { version }));
