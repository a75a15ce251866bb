import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers, and fade in for someone who has asked for less motion. */
export function useStackOptions(animation: 'default' | 'slide_from_bottom' = 'default') {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : animation } as const;
}
