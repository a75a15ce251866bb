import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { HStack } from '../common';

interface RecognisedProps {
  on: boolean;
  grow?: boolean;
  children: ReactNode;
}

/** A highlighter's stroke behind a value that was read from a receipt and wants checking. */
export function Recognised({ on, grow, children }: RecognisedProps) {
  const styles = useStyles();
  return (
    <HStack grow={grow} testID={on ? 'recognised' : undefined} style={styles.field}>
      {on && <View style={styles.stroke} />}
      {children}
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { flexShrink: 1, zIndex: 0 },
  stroke: {
    position: 'absolute',
    zIndex: -1,
    top: 5,
    bottom: 5,
    left: -5,
    right: -5,
    borderRadius: 8,
    backgroundColor: colors.warningSoft,
  },
}));
