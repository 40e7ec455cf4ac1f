import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colours, radius, size } from '@/theme';

const FILL_MS = 500;

/** Decoration: the line below it says the same. */
export function ProgressBar({ percent }: { percent: number }) {
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(percent, { duration: FILL_MS })), [filled, percent]);
  const width = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: size.bar, borderRadius: radius.bar, backgroundColor: colours.well },
  fill: { height: size.bar, borderRadius: radius.bar, backgroundColor: colours.deepTeal },
});
