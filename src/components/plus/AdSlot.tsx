import { useTranslation } from 'react-i18next';
import { useToday } from '@/src/hooks/common/useToday';
import { useHasPlus, useUpgrade } from '@/src/hooks/plus/usePlus';
import { useServices } from '@/src/hooks/session/runtime';
import { Badge, IconTile, ListCard, Row } from '../common';
import { BENEFIT_LOOKS } from './benefits';

/** Draws what the `adSlot` service gives it. It must stay off the vault and the lock. */
export function AdSlot() {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus' });
  const [{ adSlot }, upgrade] = [useServices(), useUpgrade()];
  const pitch = adSlot.adFor({ paid: useHasPlus(), today: useToday() });
  if (!pitch) return null;

  const feature = t(`features.${pitch}.title`);
  return (
    <ListCard>
      <Row
        testID="ad"
        leading={<IconTile {...BENEFIT_LOOKS[pitch]} />}
        title={t(`features.${pitch}.headline`)}
        subtitle={t('ad.line', { feature })}
        value={<Badge label={t('ad.label')} />}
        onPress={() => upgrade.offer(pitch)}
      />
    </ListCard>
  );
}
