import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the phone's screen reader say `text`, while its screen is in front. A live region would not do: iOS has none, and
 * on Android a Text ignores it and a View without a look of its own is flattened away. Browsers read out `role="alert"`.
 */
export function useAnnouncement(text: string | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }, [text]),
  );
}
