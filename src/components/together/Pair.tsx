import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Avatar, HStack } from '../common';

/** The two initials, side by side. */
export function Pair({ couple: { me, partner }, size }: { couple: Couple; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = t('together.names', { me: me.name, partner: partner.name });
  return (
    <HStack accessible role="img" aria-label={names} gap={0}>
      <Avatar {...me} size={size} />
      <View style={styles.inFront}>
        <Avatar {...partner} size={size} />
      </View>
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  inFront: { marginLeft: -8, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.page },
}));
