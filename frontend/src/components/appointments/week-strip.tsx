import { useIsFocused } from '@react-navigation/native';
import { addDays, daysBetween } from '@rehab-sport/contract';
import { createContext, memo, use, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CalendarProvider, type DateData } from 'react-native-calendars';
// The package exports another strip under this name, which moves without reporting a date.
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import { useLayout } from '@/hooks/use-layout';
import { space } from '@/theme';
import { daysOfWeek, mondayOf } from '@/utils/calendar';
import { DayCell, type DayCellProps } from './day-cell';

export interface WeekStripProps extends Omit<DayCellProps, 'day' | 'hidden'> {
  week: string;
  onWeek(week: string): void;
}

/** The library lays out six weeks on either side, and loses its place at their ends. */
const REACH_DAYS = 5 * 7;
const THEME = { calendarBackground: 'transparent' };

/** With the days that are drawn. Only a neighbouring week can slide into view, so the others stay blank. */
const Shown = createContext<(WeekStripProps & { inView: string[]; beside: string[] }) | undefined>(undefined);

function Day({ date }: { date?: DateData }) {
  const [shown, day] = [use(Shown), date?.dateString ?? ''];
  if (shown?.inView.includes(day)) return <DayCell {...shown} day={day} />;
  return shown?.beside.includes(day) ? <DayCell {...shown} day={day} hidden /> : null;
}

const Pages = memo(function Pages({ width }: { width: number }) {
  return (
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
  );
});

function SwipedDays({ width, ...shown }: WeekStripProps & { width: number }) {
  const { week, onWeek } = shown;
  // It is mounted anew wherever it would lose its place: on a jump, and when a browser has hidden it.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const [mounted, setMounted] = useState({ week, hidden, width });
  if (Math.abs(daysBetween(mounted.week, week)) > REACH_DAYS || mounted.hidden !== hidden || mounted.width !== width)
    setMounted({ week, hidden, width });

  // The library keeps calling the first listener that it was given.
  const report = useRef<(monday: string) => void>(undefined);
  useLayoutEffect(() => {
    report.current = (monday) => !hidden && monday !== week && onWeek(monday);
  });

  // The neighbours follow a moment later, so that the week itself does not wait for them.
  const settled = useDeferredValue<string | null>(week, null);
  const beside = settled ? [-7, 0, 7].flatMap((days) => daysOfWeek(addDays(settled, days))) : [];

  return (
    <Shown value={{ ...shown, inView: daysOfWeek(week), beside }}>
      <CalendarProvider
        key={JSON.stringify(mounted)}
        date={week}
        onDateChanged={(day) => report.current?.(mondayOf(day))}
        style={styles.provider}
      >
        <Pages width={width} />
      </CalendarProvider>
    </Shown>
  );
}

/** A week's days: a row that swipes, or a grid where the text is too large for one. */
export function WeekStrip(props: WeekStripProps) {
  const { contentWidth, weekFitsRow } = useLayout();
  if (weekFitsRow) return <SwipedDays {...props} width={contentWidth} />;
  return (
    <View style={styles.grid}>
      {daysOfWeek(props.week).map((day) => (
        <View key={day} style={styles.quarter}>
          <DayCell {...props} day={day} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  provider: { flex: 0, flexBasis: 'auto' },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.tight },
  quarter: { width: '25%' },
});
