import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '@/src/constants/theme';
import { useSyncStatus } from '@/src/hooks/records/useSyncStatus';
import { Badge } from './Badge';
import { HStack } from './Stack';
import { Touchable } from './Touchable';

/** Says when the app is offline or an edit needs attention. Otherwise it takes no room. */
export function SyncBadge() {
  const { t } = useTranslation();
  const router = useRouter();
  const { offline, waiting, refused, storageFault } = useSyncStatus();
  const problem = storageFault
    ? t(`sync.storage.${storageFault}.title`)
    : refused > 0 && t('sync.refused', { count: refused });
  if (!offline && !problem) return null;

  return (
    <HStack role="status" aria-live="polite" justify="center" wrap style={styles.strip}>
      {offline && (
        <Badge
          icon="cloud-offline"
          label={waiting > 0 ? t('sync.offlineWaiting', { count: waiting }) : t('sync.offline')}
        />
      )}
      {problem && (
        <Touchable onPress={() => router.navigate('/unsent')} style={styles.problem}>
          <Badge icon="alert-circle" tone="danger" label={problem} />
        </Touchable>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  problem: { flexShrink: 1 },
});
