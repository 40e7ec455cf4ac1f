import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, iconSize, radius, size } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  colour?: Colour;
  scale?: keyof typeof iconSize;
}

/** Decoration: there is always a word or a label with it. */
export function Icon({ name, colour = 'ink', scale = 'medium' }: Props) {
  const side = iconSize[scale];
  return (
    <View aria-hidden style={[styles.centred, { width: side, height: side }]}>
      <Ionicons name={name} size={side} color={colours[colour]} />
    </View>
  );
}

export function IconDisc({ name, fill = 'teal', colour, big }: Props & { fill?: Colour; big?: boolean }) {
  const side = big ? size.bigDisc : size.disc;
  return (
    <View style={[styles.centred, styles.disc, { width: side, height: side, backgroundColor: colours[fill] }]}>
      <Icon name={name} colour={colour} scale={big ? 'large' : 'medium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.round },
});
