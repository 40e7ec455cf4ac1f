import { useNavigation } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { codeOf } from '@/services/failure';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { type ActionName, refusalText } from '@/schedule/action-texts';
import { goToAppointments } from '@/utils/navigation';
import { actionsAt } from '@/schedule/actions';
import { type Booking } from '@/schedule/bookings';
import { Button } from '../button';
import { FailureNotice, Notice } from '../notice';
import { CallFacility, Refusal } from './refusal';

type Props = PropsWithChildren<{
  booking: Booking;
  action: ActionName;
  label: string;
  /** Resolves to false if it has led elsewhere itself. */
  send(): Promise<boolean>;
}>;

/** The lower half of both sheets. It follows the rules while it is open. Children show while the action is allowed. */
export function ConfirmChange({ booking, action, label, send, children }: Props) {
  const [now, offline, navigation] = [useNow(), useOffline(), useNavigation()];
  const { busy, failure, run } = useTask();
  const [checkedVersion, setCheckedVersion] = useState(booking.version);
  const [finished, setFinished] = useState(false);
  // Its own change must not read as someone else's.
  const underWay = busy || finished;

  const actions = actionsAt(booking, now);
  const refusal = actions[action].reason === 'no_alternative' ? undefined : refusalText(booking, actions, action, now);
  if (refusal && !underWay) {
    return (
      <>
        <Refusal {...refusal} />
        <CallFacility facility={booking.link.facility} />
      </>
    );
  }
  if (booking.version !== checkedVersion && !underWay) {
    return (
      <>
        <Notice tone="warning" text={t('change.meanwhile')} />
        <Button label={t('change.checked')} onPress={() => setCheckedVersion(booking.version)} />
      </>
    );
  }

  const confirm = () =>
    run(async () => {
      if (finished) return;
      const toList = await send();
      setFinished(true);
      if (toList && navigation.isFocused()) goToAppointments();
    });
  return (
    <>
      {children}
      {offline && !underWay ? (
        <Notice tone="info" text={t('app.needsInternet')} />
      ) : (
        <FailureNotice failure={codeOf(failure) !== 'appointment_changed' && failure} />
      )}
      <Button
        kind={action === 'cancel' ? 'danger' : 'main'}
        label={label}
        busy={underWay}
        disabled={offline && !underWay}
        onPress={confirm}
      />
    </>
  );
}
