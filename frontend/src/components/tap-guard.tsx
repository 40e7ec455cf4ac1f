import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than a slow double tap, and shorter than it takes to read a question. */
const HOLD_MS = 600;

const useHolding = create(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

/** For when a tap has put something new under the finger: a second tap was not meant for that. */
export function holdTaps() {
  useHolding.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => useHolding.setState(false), HOLD_MS);
}

/** Covers its parent, unseen, and takes the taps while they are held. */
export const TapGuard = () =>
  useHolding() ? <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} /> : null;
