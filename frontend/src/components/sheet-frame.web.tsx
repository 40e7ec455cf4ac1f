import { Modal, StyleSheet, View } from 'react-native';
import { sheetStyles } from './sheet-styles';
import type { SheetFrameProps } from './sheet-frame';

/** A real dialog: it holds the focus and closes on Escape. */
export function SheetFrame({ label, onClose, children }: SheetFrameProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={sheetStyles.scrim}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[sheetStyles.place, sheetStyles.panel]}>
          <View style={sheetStyles.grip} />
          {children}
        </View>
      </View>
    </Modal>
  );
}
