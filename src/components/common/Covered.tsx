import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoveredProps {
  cover: ReactElement | null;
  children: ReactNode;
}

/** Hides its children from eyes, fingers and screen readers, and keeps whatever was typed in them. */
export const Covered = ({ cover, children }: CoveredProps) => (
  <View style={styles.fill}>
    <View collapsable={false} aria-hidden={!!cover} style={[styles.fill, cover && styles.hidden]}>
      {children}
    </View>
    {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
