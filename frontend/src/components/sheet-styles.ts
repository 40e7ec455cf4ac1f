import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from '@/theme';

export const sheetStyles = StyleSheet.create({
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
