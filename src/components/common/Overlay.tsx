import { use, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { CoverContext } from '@/src/hooks/lock/useCover';
import { Covered } from './Covered';

interface OverlayProps {
  label: string;
  /** Android's Back, or Escape. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * A layer above the whole app, to which screen readers and the keyboard's focus are confined.
 * Nothing can be drawn over it, so it draws a lock's cover itself.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const cover = use(CoverContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={cover ? undefined : label}
      onRequestClose={() => cover ?? onRequestClose()}
    >
      <Covered cover={cover}>{children}</Covered>
    </Modal>
  );
}
