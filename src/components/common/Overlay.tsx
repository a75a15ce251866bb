import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CoverContext } from '@/src/hooks/lock/useCover';
import { Covered } from './Covered';

const HANDOVER = 100;
let overlaysUp = 0;

/**
 * iOS refuses to present a modal while the last one is still leaving, and React Native never
 * tries again. So one that may be replacing another gives it a moment to go.
 */
function useTurn(): boolean {
  const [ready, setReady] = useState(() => Platform.OS !== 'ios' || overlaysUp === 0);
  useEffect(() => {
    overlaysUp++;
    const timer = setTimeout(() => setReady(true), HANDOVER);
    return () => {
      overlaysUp--;
      clearTimeout(timer);
    };
  }, []);
  return ready;
}

const InOverlayContext = createContext(false);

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
  const [cover, visible] = [use(CoverContext), useTurn()];
  const content = <Covered cover={cover}>{children}</Covered>;
  // Told to close a modal with another above it, iOS closes only the upper one. This is no modal.
  if (Platform.OS === 'ios' && use(InOverlayContext))
    return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={cover ? undefined : label}
      onRequestClose={() => cover ?? onRequestClose()}
    >
      <InOverlayContext value>{content}</InOverlayContext>
    </Modal>
  );
}
