import { Image, StyleSheet } from 'react-native';
import { radius, size } from '@/theme';
import icon from '../../../assets/icon.png';

export const AppMark = () => <Image aria-hidden source={icon} style={styles.mark} />;

const side = 1.5 * size.bigDisc;
const styles = StyleSheet.create({ mark: { width: side, height: side, borderRadius: radius.card } });
