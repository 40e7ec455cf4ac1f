import { Modal, StyleSheet, View } from 'react-native';
import type { DialogProps } from './dialog';

/** To a browser, a route is only more of the page. This holds the focus, and closes on Escape. */
export const Dialog = ({ label, onClose, children }: DialogProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {/* The focus starts here rather than on a button, so that Enter pressed twice confirms nothing. */}
    <View tabIndex={-1} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  </Modal>
);
