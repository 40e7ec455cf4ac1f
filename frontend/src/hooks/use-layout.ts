import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '@/platform/typography';
import { size, space } from '@/theme';

const DAYS_IN_WEEK = 7;
/** What a weekday's short name needs at normal text size. */
const DAY_NAME_WIDTH = 34;
/** Below this many characters' worth of width, side-by-side parts are stacked. */
const ROOMY_WIDTH = 250;

export function useLayout() {
  const { left, right } = useSafeAreaInsets();
  const columnWidth = Math.min(useWindowDimensions().width - left - right, size.column);
  const textScale = useTextScale();
  // A small phone gives up some margin, so that the week's days stay large enough to tap.
  const gutter = columnWidth - 2 * space.gutter < DAYS_IN_WEEK * size.touch ? space.gap : space.gutter;
  const contentWidth = columnWidth - 2 * gutter;
  const weekFitsRow = contentWidth / DAYS_IN_WEEK >= Math.max(size.touch, DAY_NAME_WIDTH * textScale);
  return { columnWidth, gutter, contentWidth, textScale, weekFitsRow, cramped: contentWidth / textScale < ROOMY_WIDTH };
}
