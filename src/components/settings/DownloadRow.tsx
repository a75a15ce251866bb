import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDownload } from '@/src/hooks/account/useDownload';
import { useTheme } from '@/src/hooks/common/useTheme';
import { IconTile, Row } from '../common';

export function DownloadRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.download' });
  const [{ run, pending }, { colors }] = [useDownload(), useTheme()];
  return (
    <Row
      title={t('title')}
      subtitle={t(pending ? 'busy' : 'hint')}
      leading={<IconTile icon="archive" hue="violet" />}
      trailing={pending && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={run}
    />
  );
}
