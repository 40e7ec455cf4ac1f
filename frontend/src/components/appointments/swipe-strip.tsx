import { createContext, use, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { UpdateSources } from 'react-native-calendars/src/expandableCalendar/commons';
import CalendarContext from 'react-native-calendars/src/expandableCalendar/Context';
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import type { DateData } from 'react-native-calendars/src/types';
import { addDays, mondayOf } from '@/utils/calendar';
import { DayCell } from './day-cell';

export interface StripProps {
  week: string;
  now: number;
  marked: Set<string>;
  onDay(day: string): void;
}

const Strip = createContext<StripProps | undefined>(undefined);

/** The library keeps 13 weeks ready. Only the neighbours can come into view, so only they are drawn. */
function Day({ date }: { date?: DateData }) {
  const strip = use(Strip);
  const day = date?.dateString;
  if (!strip || !day || day < addDays(strip.week, -7) || day > addDays(strip.week, 13)) return null;
  return (
    <DayCell
      day={day}
      now={strip.now}
      marked={strip.marked.has(day)}
      onPress={mondayOf(day) === strip.week ? strip.onDay : undefined}
    />
  );
}

const THEME = { calendarBackground: 'transparent' };

/** `onWeek` must keep its identity: the library holds on to the first one. */
export default function SwipeStrip({
  width,
  onWeek,
  ...strip
}: StripProps & { width: number; onWeek(week: string): void }) {
  const { week } = strip;
  const [swipedTo, setSwipedTo] = useState<string>();
  if (swipedTo && swipedTo !== week) setSwipedTo(undefined);

  // In place of the library's provider, which would bring all of lodash and a second copy of the chosen week.
  const calendar = useMemo(
    () => ({
      date: week,
      prevDate: week,
      selectedDate: week,
      updateSource: swipedTo === week ? UpdateSources.WEEK_SCROLL : UpdateSources.PROP_UPDATE,
      setDisabled: () => undefined,
      setDate(day: string) {
        onWeek(mondayOf(day));
        setSwipedTo(mondayOf(day));
      },
    }),
    [week, swipedTo, onWeek],
  );

  return (
    <Strip value={strip}>
      <CalendarContext value={calendar}>
        <WeekCalendar
          key={width}
          testID="week-strip"
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          dayComponent={Day}
          theme={THEME}
          style={styles.week}
        />
      </CalendarContext>
    </Strip>
  );
}

const styles = StyleSheet.create({ week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 } });
