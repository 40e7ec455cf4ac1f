import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Dialog, type DialogProps } from '@/platform/dialog';
import { colours, radius, size, space } from '@/theme';
import { holdTaps, TapGuard } from './tap-guard';

const CLOSE_AFTER_DRAG = 90;
const SLIDE_MS = 200;

/** Slides up, and follows a drag on its handle. Reanimated skips the motion when the system asks for less. */
export function SheetFrame({ label, onClose, children }: DialogProps) {
  // Neither the sheet as it opens, nor the screen that it uncovers, gets the second half of a double tap.
  useLayoutEffect(() => {
    holdTaps();
    return holdTaps;
  }, []);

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
    <Dialog label={label} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <Animated.View entering={SlideInDown.duration(SLIDE_MS)} style={styles.place}>
          <Animated.View accessibilityViewIsModal onAccessibilityEscape={onClose} style={[styles.panel, following]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.grip}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Animated.View>
        <TapGuard />
      </GestureHandlerRootView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colours.scrim },
  place: { width: '100%', maxWidth: size.column, maxHeight: '92%' },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.paper,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { height: space.section, alignItems: 'center', justifyContent: 'center' },
  handle: { width: size.disc, height: space.tight, borderRadius: radius.bar, backgroundColor: colours.muted },
});
