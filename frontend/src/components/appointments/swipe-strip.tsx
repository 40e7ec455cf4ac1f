// The library is slow to mount and loses its place when told to jump, so it is mounted once and never told anything.
// Its dates only number the pages: the page in view shows the chosen week, and a swipe goes on from there.
import { daysBetween } from '@rehab-sport/contract';
import { createContext, memo, use, useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { UpdateSources } from 'react-native-calendars/src/expandableCalendar/commons';
import CalendarContext from 'react-native-calendars/src/expandableCalendar/Context';
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import type { DateData } from 'react-native-calendars/src/types';
import { stepWeek, useView } from '@/stores/view';
import { addDays } from '@/utils/calendar';
import { DayCell, type WeekDaysProps } from './day-cell';

const FIRST_PAGE = '2001-01-01';
const pageOf = (date: string) => Math.floor(daysBetween(FIRST_PAGE, date) / 7);

function onPageInView(date: string) {
  const [from, to] = [useView.getState().stripPage ?? NaN, pageOf(date)];
  if (Math.abs(to - from) === 1) stepWeek(to - from);
  useView.setState({ stripPage: to });
}

// In place of the library's provider, which would bring all of lodash. Its date is not that of the first page, so that
// the library reports when it has scrolled there.
const CALENDAR = {
  date: '',
  prevDate: '',
  selectedDate: '',
  updateSource: UpdateSources.WEEK_SCROLL,
  setDisabled: () => undefined,
  setDate: onPageInView,
};

type Contents = WeekDaysProps & { page: number | undefined };
const PageContents = createContext<{ inView?: Contents; beside?: Contents }>({});

/** The library keeps 13 pages ready. Only the neighbours can come into view, so only they are drawn. */
function Day({ date }: { date?: DateData }) {
  const { inView, beside } = use(PageContents);
  if (!date) return null;
  const page = pageOf(date.dateString);
  const contents = page === inView?.page ? inView : beside;
  if (contents?.page === undefined || Math.abs(page - contents.page) > 1) return null;
  const day = addDays(contents.week, daysBetween(FIRST_PAGE, date.dateString) - 7 * contents.page);
  return (
    <View style={styles.day}>
      <DayCell day={day} now={contents.now} marked={contents.marked.has(day)} hidden={page !== inView?.page} />
    </View>
  );
}

const THEME = { calendarBackground: 'transparent' };

const Pager = memo(function Pager({ width }: { width: number }) {
  return (
    <CalendarContext value={CALENDAR}>
      <WeekCalendar
        current={FIRST_PAGE}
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
  );
});

export function SwipeStrip({ width, week, now, marked }: WeekDaysProps & { width: number }) {
  const page = useView(({ stripPage }) => stripPage);
  useLayoutEffect(() => () => useView.setState({ stripPage: undefined }), []);
  const inView = useMemo(() => ({ page, week, now, marked }), [page, week, now, marked]);
  const beside = useDeferredValue(inView);
  return (
    <PageContents value={{ inView, beside }}>
      <Pager width={width} />
    </PageContents>
  );
}

const styles = StyleSheet.create({
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch' },
});
