import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FILL_MS = 500;

export interface BarFillProps {
  percent: number;
  style: ViewStyle;
}

export function BarFill({ percent, style }: BarFillProps) {
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(percent, { duration: FILL_MS })), [filled, percent]);
  const width = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));
  return <Animated.View style={[style, width]} />;
}
