import { View } from 'react-native';
import type { BarFillProps } from './bar-fill';

/** Without motion: Reanimated would be a third of the web app's size. */
export const BarFill = ({ percent, style }: BarFillProps) => <View style={[style, { width: `${percent}%` }]} />;
