import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useView } from '@/stores/view';
import { space } from '@/theme';

/** Carries out the view's `scrollTo`: to a day, or the nearest one that has entries, or else to the top. */
export function useScrollToDay() {
  const scrollRef = useRef<ScrollView>(null);
  const dayViews = useRef(new Map<string, View>());
  const request = useView(({ scrollTo }) => scrollTo);
  const focused = useIsFocused();

  useEffect(() => {
    if (!request || !focused) return;
    const frame = requestAnimationFrame(() => {
      useView.setState({ scrollTo: undefined });
      const list = scrollRef.current;
      const jumpTo = (y: number) => list?.scrollTo({ y, animated: false });
      const wanted = request.day;
      if (!wanted) return jumpTo(0);
      const shown = [...dayViews.current].sort(([a], [b]) => a.localeCompare(b));
      const [, view] = shown.find(([day]) => day >= wanted) ?? shown.at(-1) ?? [];
      // The types lack `getInnerViewRef`, which React Native and its web port both have.
      const content = (list as { getInnerViewRef?(): View } | null)?.getInnerViewRef?.();
      if (content) view?.measureLayout(content, (_x, y) => jumpTo(y - space.small));
    });
    return () => cancelAnimationFrame(frame);
  }, [request, focused]);

  const onDayView = useCallback(
    (day: string, view: View | null) => void (view ? dayViews.current.set(day, view) : dayViews.current.delete(day)),
    [],
  );
  return { scrollRef, onDayView };
}
