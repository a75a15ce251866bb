import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * For a screen that is soon closed again: the one beneath keeps its layout, as it always does on
 * iOS. There a modal would also be drawn above the lock's cover.
 */
export const BRIEFLY_ON_TOP = {
  presentation: Platform.OS === 'ios' ? 'card' : 'transparentModal',
} as const;

/** Keeps a browser's keyboard out of a screen that is still laid out beneath another. */
export function StackScene({ children }: { children: ReactNode }) {
  return <View style={[styles.fill, !useIsFocused() && styles.beneath]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, beneath: { visibility: 'hidden' } });
