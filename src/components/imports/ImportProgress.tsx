import { useTranslation } from 'react-i18next';
import { useImportProgress } from '@/src/hooks/imports/useImports';
import { useOffline } from '@/src/hooks/records/useSyncStatus';
import { Card, HStack, ProgressBar, Text } from '../common';

/** Takes no room unless this phone is sending an import. */
export function ImportProgress() {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.progress' });
  const [progress, offline] = [useImportProgress(), useOffline()];
  if (!progress) return null;
  return (
    <Card accessible gap={8} testID="import-progress">
      <HStack>
        <Text variant="secondary" weight="medium" grow>
          {t(offline ? 'paused' : 'sending')}
        </Text>
        <Text variant="secondary" color="quiet" figures>
          {t('count', progress)}
        </Text>
      </HStack>
      <ProgressBar fraction={progress.sent / progress.total} />
    </Card>
  );
}
