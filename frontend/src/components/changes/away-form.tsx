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
export function AwayForm() {
  const [now, offline, bookings] = [useNow(), useOffline(), useBookings()];
  const ownChanges = useSynced((synced) => synced.ownChanges);
  const [days, setDays] = useState<Days>({ picking: 'first' });
  const [unticked, setUnticked] = useState<string[]>([]);
  const [reason, setReason] = useState<CancelReason>();
  const { run } = useTask();

  const { first, last, picking } = days;
  const period = first && last && !picking ? { first, last } : undefined;
  const steps = period ? awayPlan(bookings, ownChanges, period, now) : [];
  const wishes = steps.flatMap(({ booking, outcome }): Wish[] =>
    (outcome === 'cancel' || outcome === 'excuse') && !unticked.includes(booking.id)
      ? [{ appointment: booking, kind: outcome, reason }]
      : [],
  );
  // A tap that was on its way was meant for the list as it stood.
  const shown = steps.map(({ booking, outcome }) => `${booking.id} ${booking.version} ${outcome}`).join();
  useLayoutEffect(holdTaps, [shown]);

  const toggle = (id: string) =>
    setUnticked(unticked.includes(id) ? unticked.filter((other) => other !== id) : [...unticked, id]);

  /** The list tells how each one fares. */
  const confirm = () =>
    run(() => {
      if (wishes[0]) showAppointmentAt(Date.parse(wishes[0].appointment.startsAt));
      holdTaps();
      goToAppointments();
      keepAsNotCancelled(steps.filter(({ outcome }) => outcome === 'call').map(({ booking }) => booking));
      return submitChanges(wishes);
    });

  return (
    <>
      <AwayDays days={days} onChange={setDays} />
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
          <Button {...confirmLook(wishes)} disabled={offline} onPress={confirm} />
        </Card>
      )}
    </>
  );
}
