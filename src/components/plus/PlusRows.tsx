import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUpgrade } from '@/src/hooks/plus/usePlus';
import { usePlusStatus } from '@/src/hooks/plus/usePlusStatus';
import { useThemeName } from '@/src/hooks/plus/useThemeChoice';
import { useProfile } from '@/src/hooks/session/useProfile';
import { IconTile, ListCard, Row, TILE_INSET } from '../common';
import { BENEFIT_LOOKS } from './benefits';

/** The way to Plus, themes and widgets from the Me tab. */
export function PlusRows() {
  const { t } = useTranslation();
  const [router, upgrade] = [useRouter(), useUpgrade()];
  return (
    <ListCard inset={TILE_INSET}>
      <Row
        title={t('plus.name')}
        subtitle={usePlusStatus().summary}
        leading={<IconTile icon="sparkles" hue="amber" />}
        chevron
        onPress={() => upgrade.offer()}
      />
      <Row
        title={t('plus.themes.title')}
        subtitle={t(`plus.themes.names.${useThemeName()}`)}
        leading={<IconTile {...BENEFIT_LOOKS.themes} />}
        chevron
        onPress={() => router.push('/theme')}
      />
      <Row
        title={t('widgets.title')}
        subtitle={t(useProfile().maskWidget ? 'widgets.amountsHidden' : 'widgets.amountsShown')}
        leading={<IconTile {...BENEFIT_LOOKS.widgets} />}
        chevron
        onPress={() => router.push('/widgets')}
      />
    </ListCard>
  );
}
