import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { useView } from '@/stores/view';
import { size, space } from '@/theme';
import { daysOfWeek } from '@/utils/calendar';
import { DayCell, type WeekDaysProps } from './day-cell';
import { SwipeStrip } from './swipe-strip';

/** What a weekday's short name needs at normal text size. */
const DAY_NAME_WIDTH = 34;

/** Plain cells stand in until the swipeable strip has been mounted, in the background, and has found its place. */
export function WeekDays(props: WeekDaysProps) {
  const { week, now, marked } = props;
  const { contentWidth: width, textScale } = useLayout();
  const fitsOneRow = width / 7 >= Math.max(size.touch, DAY_NAME_WIDTH * textScale);
  const page = useView(({ stripPage }) => stripPage);
  // Away from its first page, the strip loses its place while it is hidden.
  const wanted = (useIsFocused() || page === 0) && fitsOneRow;
  const [strip, setStrip] = useState<{ width: number }>();
  if (strip && !(wanted && strip.width === width)) setStrip(undefined);

  useEffect(() => {
    if (!wanted || strip) return;
    startTransition(() => setStrip({ width }));
  }, [wanted, strip, width]);

  const inPlace = strip && page !== undefined;
  return (
    <View>
      {!inPlace && (
        <View style={fitsOneRow ? styles.row : styles.grid}>
          {daysOfWeek(week).map((day, position) => (
            <View key={position} style={fitsOneRow ? styles.seventh : styles.quarter}>
              <DayCell day={day} now={now} marked={marked.has(day)} />
            </View>
          ))}
        </View>
      )}
      {strip && (
        <View style={!inPlace && styles.unseen}>
          <SwipeStrip {...props} width={width} />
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
  unseen: { ...StyleSheet.absoluteFillObject, opacity: 0, zIndex: -1 },
});
