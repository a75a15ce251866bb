import { View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import { HStack, Icon, ProgressBar, VStack } from '../common';

/** Home in miniature, in whichever theme surrounds it. */
export function ThemeSwatch() {
  const [styles, { colors, fills }] = [useStyles(), useTheme()];
  return (
    <VStack aria-hidden gap={8} style={styles.page}>
      <HStack gap={4}>
        <View style={[styles.aside, { backgroundColor: fills.household }]} />
        <VStack grow justify="space-between" style={styles.ledger}>
          <View style={styles.amount} />
          <ProgressBar fraction={0.7} height={4} tint={colors.onFill} track={colors.fillTrack} />
        </VStack>
        <View style={[styles.aside, { backgroundColor: fills.sub }]} />
      </HStack>
      <HStack>
        <View style={styles.panel} />
        <VStack align="center" justify="center" style={styles.button}>
          <Icon name="add" size={16} color="onAccent" />
        </VStack>
      </HStack>
    </VStack>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  page: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.page },
  ledger: { height: 48, padding: 9, borderRadius: 10, backgroundColor: fills.personal },
  aside: { width: 14, height: 38, borderRadius: 6 },
  amount: { width: '50%', height: 10, borderRadius: 3, backgroundColor: colors.onFill },
  panel: {
    flex: 1,
    height: 24,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
  button: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
