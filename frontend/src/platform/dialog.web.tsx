import { Modal } from 'react-native';
import type { DialogProps } from './dialog';

/** To a browser, a route is only more of the page. This holds the focus, and closes on Escape. */
export const Dialog = ({ label, onClose, children }: DialogProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
