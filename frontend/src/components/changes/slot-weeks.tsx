import type { Slot } from '@rehab-sport/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import type { Booking } from '@/schedule/bookings';
import { elsewhereText, nearestWeek, offersByWeek, type TimeOfDay, TIMES_OF_DAY, timesOf } from '@/schedule/offers';
import type { SlotAction } from '@/schedule/own-change';
import { useNow, useZone } from '@/stores/clock';
import { space } from '@/theme';
import { weekOf } from '@/utils/calendar';
import { openSlot } from '@/utils/navigation';
import { longDay, weekRange } from '@/utils/wording';
import { TimeRow } from '../appointments/time-row';
import { WeekSwitcher } from '../appointments/week-switcher';
import { Button } from '../button';
import { Remark } from '../lines';
import { Pills } from '../pills';
import { StateCard } from '../state-card';
import { Text } from '../text';

interface Props {
  booking: Booking;
  action: SlotAction;
  slots: Slot[];
  /** No slot can be chosen until an earlier change is through. */
  waiting: boolean;
  onDay(day: string): void;
  onDayView(day: string, view: View | null): void;
}

const DAY_WORDS = { marked: t('offers.dayWith'), unmarked: t('offers.dayWithout') };
const TIME_OPTIONS = TIMES_OF_DAY.map((value) => ({ value, label: t(`offers.${value}`) }));

function SlotRow({ slot, booking, action, now }: Pick<Props, 'booking' | 'action'> & { slot: Slot; now: number }) {
  const free = t('offers.free', { count: slot.freePlaces });
  const elsewhere = elsewhereText(slot, booking);
  return (
    <TimeRow
      {...timesOf(slot)}
      now={now}
      title={slot.title}
      subtitle={slot.trainerName}
      aside={
        <Text variant="strong" colour="deepTeal">
          {free}
        </Text>
      }
      spoken={[elsewhere, free]}
      onPress={() => openSlot(booking.id, action, slot.id)}
    >
      {elsewhere && <Remark icon="location" text={elsewhere} />}
    </TimeRow>
  );
}

/** The offers a week at a time, from her appointment's week or the nearest that has any. */
export function SlotWeeks({ booking, action, slots, waiting, onDay, onDayView }: Props) {
  const [now, zone] = [useNow(), useZone()];
  const [time, setTime] = useState<TimeOfDay>('all');
  const offers = useMemo(() => offersByWeek(slots, time, zone), [slots, time, zone]);
  const weeks = [...offers.keys()];
  const [week, setWeek] = useState(() => nearestWeek(weeks, weekOf(booking.start, zone)));
  if (waiting) return <Remark icon="hourglass" text={t('actions.wait')} />;

  const days = [...(offers.get(week) ?? [])];
  const marked = new Set([...offers.values()].flatMap((ofWeek) => [...ofWeek.keys()]));
  const count = days.reduce((sum, [, ofDay]) => sum + ofDay.length, 0);
  const [later, earlier] = [weeks.find((other) => other > week), weeks.findLast((other) => other < week)];

  return (
    <>
      <WeekSwitcher
        {...{ week, now, marked, onDay }}
        onWeek={setWeek}
        caption={t('offers.count', { count })}
        dayWords={DAY_WORDS}
      />
      <Pills onGround label={t('offers.timeOfDay')} options={TIME_OPTIONS} chosen={time} onChoose={setTime} />
      {days.map(([day, ofDay]) => (
        <View key={day} ref={(view) => onDayView(day, view)} collapsable={false} style={styles.day}>
          <Text variant="cardTitle" level={3}>
            {longDay(day, now)}
          </Text>
          {ofDay.map((slot) => (
            <SlotRow key={slot.id} {...{ slot, booking, action, now }} />
          ))}
        </View>
      ))}
      {count === 0 && (
        <StateCard icon="calendar-clear-outline" title={t(`offers.none.${time}`)}>
          {later && (
            <Button label={t('offers.later', { range: weekRange(later, now) })} onPress={() => setWeek(later)} />
          )}
          {earlier && (
            <Button
              kind={later ? 'outline' : 'main'}
              label={t('offers.earlier', { range: weekRange(earlier, now) })}
              onPress={() => setWeek(earlier)}
            />
          )}
          {time !== 'all' && <Button kind="outline" label={t('offers.allTimes')} onPress={() => setTime('all')} />}
        </StateCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { gap: space.small } });
