import type { ViewStyle } from 'react-native';

/** A phone detaches the tabs that are not in view by itself. */
export const inactiveTabStyle: ViewStyle = {};
