import { daysBetween } from '@rehab-sport/contract';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { UpdateSources } from 'react-native-calendars/src/expandableCalendar/commons';
import CalendarContext from 'react-native-calendars/src/expandableCalendar/Context';
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import type { DateData } from 'react-native-calendars/src/types';
import { colours } from '@/theme';
import { mondayOf } from '@/utils/calendar';
import { DayCell, type WeekDaysProps } from './day-cell';

const Strip = createContext<WeekDaysProps | undefined>(undefined);

/** The library keeps 13 weeks ready. Only the neighbours can come into view, so only they are drawn. */
function Day({ date }: { date?: DateData }) {
  const strip = use(Strip);
  const day = date?.dateString;
  if (!strip || !day || Math.abs(daysBetween(strip.week, mondayOf(day))) > 7) return null;
  return (
    <View style={styles.cover}>
      <DayCell
        day={day}
        now={strip.now}
        marked={strip.marked.has(day)}
        hidden={mondayOf(day) !== strip.week}
        onPress={strip.onDay}
      />
    </View>
  );
}

const THEME = { calendarBackground: 'transparent' };

/** The library holds on to the first `onSwipe` that it is given. */
export function SwipeStrip({
  width,
  onSwipe,
  ...strip
}: WeekDaysProps & { width: number; onSwipe(week: string): void }) {
  const { week } = strip;
  // In place of the library's provider, which would bring all of lodash and a second copy of the chosen week.
  const calendar = {
    date: week,
    prevDate: week,
    selectedDate: week,
    updateSource: UpdateSources.WEEK_SCROLL,
    setDisabled: () => undefined,
    setDate: (day: string) => onSwipe(mondayOf(day)),
  };

  return (
    <Strip value={strip}>
      <CalendarContext value={calendar}>
        <WeekCalendar
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          dayComponent={Day}
          theme={THEME}
          style={styles.week}
          testID="week-strip"
        />
      </CalendarContext>
    </Strip>
  );
}

const styles = StyleSheet.create({
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  cover: { alignSelf: 'stretch', backgroundColor: colours.paper },
});
