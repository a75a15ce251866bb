import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Side-by-side layouts hold up to this font scale, and down to this width at ordinary size. */
const LIMITS = { fontScale: 1.25, width: 300 };

export const LargeTextContext = createContext(false);

/** The system's text size is too large for things to sit side by side. */
export const useLargeText = (): boolean => use(LargeTextContext);

export function useDeviceHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > LIMITS.fontScale || width / fontScale < LIMITS.width;
}
