import { useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';
import { useOwnChanges } from '@/hooks/use-own-changes';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { refusalApartFromSlots } from '@/schedule/action-texts';
import type { Booking } from '@/schedule/bookings';
import { noteText } from '@/schedule/change-texts';
import { sameDetails } from '@/schedule/offers';
import { dismissChanges, submitChanges, type Wish } from '@/services/appointment-changes';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { showAppointmentAt } from '@/stores/view';
import { goBack, goToAppointments } from '@/utils/navigation';
import { Button } from '../button';
import { Notice } from '../notice';
import { holdTaps } from '../tap-guard';
import { Refused } from './refusal';

type Props = PropsWithChildren<{
  wish: Wish & { appointment: Booking };
  label: string;
  /** Of the button that leaves things as they are. */
  keepLabel: string;
  /** Another way out, above that button. */
  instead?: ReactNode;
  /** Resolves to whether it has led elsewhere. */
  onSlotRefused?(): Promise<boolean>;
}>;

/** The lower half of each change's sheet. It follows the rules while it is open. Children show while she can confirm. */
export function ConfirmChange({ wish, label, keepLabel, instead, onSlotRefused, children }: Props) {
  const { appointment: booking, kind, slot } = wish;
  const [now, offline, navigation] = [useNow(), useOffline(), useNavigation()];
  const [told] = useOwnChanges([booking]);
  const { busy, run } = useTask();
  const [checked, setChecked] = useState(wish);
  const [attempt, setAttempt] = useState<'failed' | 'leaving'>();

  const sent = busy || attempt === 'leaving' || told?.change.state === 'open';
  const refusal = refusalApartFromSlots(booking, kind, now);
  const news =
    (booking.version !== checked.appointment.version && t('change.meanwhile')) ||
    (slot && checked.slot && !sameDetails(slot, checked.slot) && t('move.slotChanged'));
  // Each of these puts other buttons under her finger.
  useLayoutEffect(holdTaps, [sent, refusal?.title, news]);

  const confirm = () =>
    run(async () => {
      const [outcome] = await submitChanges([wish]);
      if (!outcome || !navigation.isFocused()) return;
      if (outcome.failure) {
        const left = outcome.failure.code === 'slot_unavailable' && (await onSlotRefused?.());
        return setAttempt(left ? 'leaving' : 'failed');
      }
      setAttempt('leaving');
      showAppointmentAt(slot && outcome.state === 'done' ? Date.parse(slot.startsAt) : booking.start);
      goToAppointments();
    });

  function acceptNews() {
    setChecked(wish);
    if (attempt) dismissChanges((change) => change === told?.change);
  }

  const close = <Button kind="outline" label={t('app.close')} onPress={goBack} />;
  // Once it is sent, nothing can promise to keep the appointment as it is.
  const mayYetArrive = attempt && told?.change.failure?.code === 'no_reply';
  if (sent) {
    return (
      <>
        <Notice tone="info" title={t(`change.open.${told?.change.kind ?? kind}`)} text={t('change.sent')} />
        {close}
      </>
    );
  }
  if (refusal) {
    return (
      <>
        <Refused {...{ booking, refusal }}>{instead}</Refused>
        {close}
      </>
    );
  }
  return (
    <>
      {news ? (
        <>
          <Notice tone="warning" text={news} />
          <Button label={t('change.checked')} onPress={acceptNews} />
        </>
      ) : (
        <>
          {children}
          {attempt && told && <Notice {...noteText([told], now)} />}
          {offline && <Notice tone="info" text={t('app.needsInternet')} />}
          <Button kind={kind === 'cancel' ? 'danger' : 'main'} label={label} disabled={offline} onPress={confirm} />
        </>
      )}
      {!mayYetArrive && instead}
      {mayYetArrive ? close : <Button kind="outline" label={keepLabel} onPress={goBack} />}
    </>
  );
}
