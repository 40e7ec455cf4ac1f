import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { loadSwipeStrip } from '@/platform/load-swipe-strip';
import { showWeek } from '@/stores/view';
import { size, space } from '@/theme';
import { daysOfWeek } from '@/utils/calendar';
import { DayCell, type WeekDaysProps } from './day-cell';

/** What a weekday's short name needs at normal text size. */
const DAY_NAME_WIDTH = 34;
const SETTLED_AFTER_MS = 400;

type Swipeable = Awaited<ReturnType<typeof loadSwipeStrip>> & { week: string; width: number };

/**
 * Plain cells show any week at once. The swipeable strip is slow to mount and loses its place after a jump or while
 * hidden, so a fresh one is laid over them whenever the week has settled.
 */
export function WeekDays(props: WeekDaysProps) {
  const { week, now, marked, onDay } = props;
  const { contentWidth: width, textScale } = useLayout();
  const fitsOneRow = width / 7 >= Math.max(size.touch, DAY_NAME_WIDTH * textScale);
  const wanted = useIsFocused() && fitsOneRow;
  const [strip, setStrip] = useState<Swipeable>();
  if (strip && !(wanted && strip.week === week && strip.width === width)) setStrip(undefined);

  useEffect(() => {
    if (!wanted || strip) return;
    // If it cannot be loaded, the plain cells and the arrows remain.
    const lay = () =>
      loadSwipeStrip().then(
        ({ SwipeStrip }) => setStrip({ SwipeStrip, week, width }),
        () => undefined,
      );
    const timer = setTimeout(lay, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [wanted, strip, week, width]);

  function onSwipe(swipedTo: string) {
    setStrip((current) => current && { ...current, week: swipedTo });
    showWeek(swipedTo);
  }

  return (
    <View style={fitsOneRow ? styles.row : styles.grid}>
      {daysOfWeek(week).map((day, position) => (
        <View key={position} style={fitsOneRow ? styles.seventh : styles.quarter}>
          <DayCell day={day} now={now} marked={marked.has(day)} onPress={onDay} hidden={Boolean(strip)} />
        </View>
      ))}
      {strip && (
        <View style={StyleSheet.absoluteFill}>
          <strip.SwipeStrip {...props} width={width} onSwipe={onSwipe} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  seventh: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.tight },
  quarter: { width: '25%' },
});
