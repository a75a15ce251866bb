import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useOffline } from '@/src/hooks/records/useSyncStatus';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { HStack, VStack } from './Stack';

export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} gap={16}>
      {Array.from({ length: rows }, (_, row) => (
        <HStack key={row} gap={12}>
          <View style={styles.tile} />
          <VStack gap={8} grow>
            <View style={[styles.line, { width: `${70 - (row % 3) * 15}%` }]} />
            <View style={styles.line} />
          </VStack>
        </HStack>
      ))}
    </Card>
  );
}

/** Stands in for records that have never reached this device, and says so when they cannot. */
export function Arriving({ rows }: { rows?: number }) {
  const { t } = useTranslation();
  return useOffline() ? (
    <EmptyState
      icon="cloud-offline"
      hue="slate"
      title={t('sync.notHereTitle')}
      hint={t('sync.notHereHint')}
    />
  ) : (
    <Skeleton rows={rows} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: 40, height: 40, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  line: { width: '30%', height: 10, borderRadius: RADIUS.round, backgroundColor: colors.inset },
}));
