import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '@/theme';

/** For a list under day headings. `scrollToDay` goes to a day, or the nearest one that is listed, or else to the top. */
export function useScrollToDay() {
  const scrollRef = useRef<ScrollView>(null);
  const dayViews = useRef(new Map<string, View>());

  const scrollToDay = useCallback((wanted?: string) => {
    // The same tap may only just have brought the day into the list.
    requestAnimationFrame(() => {
      const list = scrollRef.current;
      const jumpTo = (y: number) => list?.scrollTo({ y, animated: false });
      if (!wanted) return jumpTo(0);
      const shown = [...dayViews.current].sort(([a], [b]) => a.localeCompare(b));
      const [, view] = shown.find(([day]) => day >= wanted) ?? shown.at(-1) ?? [];
      // The types lack `getInnerViewRef`, which React Native and its web port both have.
      const content = (list as { getInnerViewRef?(): View } | null)?.getInnerViewRef?.();
      if (content) view?.measureLayout(content, (_x, y) => jumpTo(y - space.small));
    });
  }, []);

  const onDayView = useCallback(
    (day: string, view: View | null) => void (view ? dayViews.current.set(day, view) : dayViews.current.delete(day)),
    [],
  );
  return { scrollRef, onDayView, scrollToDay };
}
