import type { CancelReason } from '@rehab-sport/contract';
import { useLayoutEffect, useState } from 'react';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { awayPlan } from '@/schedule/away-plan';
import { keepAsNotCancelled, submitChanges, type Wish } from '@/services/appointment-changes';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { useBookings, useSynced } from '@/stores/synced';
import { showAppointmentAt } from '@/stores/view';
import { goToAppointments } from '@/utils/navigation';
import { Button } from '../button';
import { Card } from '../card';
import { Notice } from '../notice';
import { StateCard } from '../state-card';
import { holdTaps } from '../tap-guard';
import { Text } from '../text';
import { AwayDays, type Days } from './away-days';
import { AwayRow } from './away-row';
import { ReasonPicker } from './reason-picker';

function confirmLook(wishes: Wish[]) {
  const excused = wishes.filter(({ kind }) => kind === 'excuse').length;
  const cancelled = wishes.length - excused;
  if (cancelled === 0) return { icon: 'chatbubble', label: t('excuse.tell') } as const;
  const label = excused > 0 ? t('away.both', { cancelled, excused }) : t('away.cancel', { count: cancelled });
  return { kind: 'caution', icon: 'close', label } as const;
}

/** Many appointments at once: she picks the days, sees what will happen to each, and confirms once. */
export function AwayForm({ scrollToTop }: { scrollToTop(): void }) {
  const [now, offline, bookings] = [useNow(), useOffline(), useBookings()];
  const ownChanges = useSynced((synced) => synced.ownChanges);
  const [days, setDays] = useState<Days>({ picking: 'first' });
  const [unticked, setUnticked] = useState<string[]>([]);
  const [reason, setReason] = useState<CancelReason>();
  const { run } = useTask();

  const { first, last, picking } = days;
  const period = first && last && !picking ? { first, last } : undefined;
  const steps = period ? awayPlan(bookings, ownChanges, period, now) : [];
  const ticked = steps.filter(({ booking }) => !unticked.includes(booking.id));
  const wishes = ticked.flatMap(({ booking, outcome }): Wish[] =>
    outcome === 'cancel' || outcome === 'excuse' ? [{ appointment: booking, kind: outcome, reason }] : [],
  );

  // The list may change out of sight above the button, and she confirms only the one that she has read.
  const list = steps.map(({ booking: { id, start, title }, outcome }) => [id, start, title, outcome]).join();
  const [checked, setChecked] = useState({ days, list });
  const acceptList = () => setChecked({ days, list });
  if (checked.days !== days) acceptList();
  useLayoutEffect(holdTaps, [list, checked]);

  function changeDays(next: Days) {
    setDays(next);
    scrollToTop();
  }

  const toggle = (id: string) =>
    setUnticked(unticked.includes(id) ? unticked.filter((other) => other !== id) : [...unticked, id]);

  /** The list tells how each one fares. */
  const confirm = () =>
    run(() => {
      if (wishes[0]) showAppointmentAt(Date.parse(wishes[0].appointment.startsAt));
      holdTaps();
      goToAppointments();
      keepAsNotCancelled(ticked.filter(({ outcome }) => outcome === 'call').map(({ booking }) => booking));
      return submitChanges(wishes);
    });

  return (
    <>
      <AwayDays days={days} onChange={changeDays} />
      {period && steps.length === 0 && (
        <StateCard icon="calendar-clear-outline" title={t('away.none')} text={t('away.noneHint')} />
      )}
      {steps.length > 0 && (
        <Card>
          <Text variant="cardTitle" level={2}>
            {t('away.count', { count: steps.length })}
          </Text>
          {steps.map(({ booking, outcome }) => (
            <AwayRow
              key={booking.id}
              {...{ booking, outcome, now }}
              ticked={!unticked.includes(booking.id)}
              onToggle={() => toggle(booking.id)}
            />
          ))}
        </Card>
      )}
      {wishes.length > 0 && (
        <Card>
          <ReasonPicker reason={reason} onChange={setReason} />
          {offline && <Notice tone="info" text={t('app.needsInternet')} />}
          {list === checked.list ? (
            <Button {...confirmLook(wishes)} disabled={offline} onPress={confirm} />
          ) : (
            <>
              <Notice tone="warning" text={t('away.meanwhile')} />
              <Button label={t('change.checked')} onPress={acceptList} />
            </>
          )}
        </Card>
      )}
    </>
  );
}
