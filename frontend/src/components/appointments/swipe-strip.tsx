// The library is slow to mount and loses its place when told to jump, so it is mounted once and never told anything.
// Its dates only number the pages: the page in view shows the chosen week, and a swipe goes on from there.
import { daysBetween } from '@rehab-sport/contract';
import { memo, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { UpdateSources } from 'react-native-calendars/src/expandableCalendar/commons';
import CalendarContext from 'react-native-calendars/src/expandableCalendar/Context';
import WeekCalendar from 'react-native-calendars/src/expandableCalendar/WeekCalendar';
import type { DateData } from 'react-native-calendars/src/types';
import { create } from 'zustand';
import { stepWeek, useView } from '@/stores/view';
import { addDays } from '@/utils/calendar';
import { DayCell, type WeekDaysProps } from './day-cell';

const NEIGHBOURS_AFTER_MS = 100;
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

type Contents = WeekDaysProps & { page: number };

// Not a context, with which React would go through all of the library's 91 days at each change.
const usePages = create<{ inView?: Contents; beside?: Contents }>(() => ({}));

/** Of the library's 13 pages, only the neighbours can come into view, so only they are drawn. */
function Day({ date: { dateString } = { dateString: FIRST_PAGE } }: { date?: Pick<DateData, 'dateString'> }) {
  const page = pageOf(dateString);
  const isInView = usePages(({ inView }) => page === inView?.page);
  const contents = usePages(({ inView, beside }) =>
    page === inView?.page ? inView : beside && Math.abs(page - beside.page) <= 1 ? beside : undefined,
  );
  if (!contents) return null;
  const day = addDays(contents.week, daysBetween(FIRST_PAGE, dateString) - 7 * contents.page);
  return <DayCell day={day} now={contents.now} marked={contents.marked.has(day)} hidden={!isInView} />;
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
  useLayoutEffect(() => {
    // Pages are drawn before one is in view too, since a list without height would not scroll to its first page.
    const contents = { page: page ?? 0, week, now, marked };
    if (page !== undefined) usePages.setState({ inView: contents });
    const timer = setTimeout(() => usePages.setState({ beside: contents }), NEIGHBOURS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [page, week, now, marked]);
  useLayoutEffect(
    () => () => {
      useView.setState({ stripPage: undefined });
      usePages.setState({}, true);
    },
    [],
  );
  return <Pager width={width} />;
}

const styles = StyleSheet.create({ week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 } });
