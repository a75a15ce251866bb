import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  /** Android's Back, or Escape. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A layer above the whole app, to which screen readers and the keyboard's focus are confined. */
export const Overlay = ({ label, onRequestClose, children }: OverlayProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onRequestClose}
  >
    {children}
  </Modal>
);
