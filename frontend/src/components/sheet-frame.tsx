import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sheetStyles } from './sheet-styles';

const CLOSE_AFTER_DRAG = 90;
const SLIDE_MS = 200;

export type SheetFrameProps = PropsWithChildren<{ label: string; onClose(): void }>;

/** Slides up, and follows a drag on its handle. Reanimated skips the motion when the system asks for less. */
export function SheetFrame({ onClose, children }: SheetFrameProps) {
  const dragged = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => dragged.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_AFTER_DRAG) scheduleOnRN(onClose);
      dragged.set(withSpring(0));
    });

  return (
    <GestureHandlerRootView style={sheetStyles.scrim}>
      <Pressable accessible={false} importantForAccessibility="no" style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View entering={SlideInDown.duration(SLIDE_MS)} style={sheetStyles.place}>
        <Animated.View aria-modal onAccessibilityEscape={onClose} style={[sheetStyles.panel, following]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={sheetStyles.grip}>
              <View style={sheetStyles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
