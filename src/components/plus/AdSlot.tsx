import { useTranslation } from 'react-i18next';
import { dayOfMonth } from '@/domain/values/day';
import { useToday } from '@/src/hooks/common/useToday';
import { useHasPlus, useUpgrade } from '@/src/hooks/plus/usePlus';
import { Badge, IconTile, ListCard, Row } from '../common';
import { BENEFIT_LOOKS, BENEFITS } from './benefits';

const PITCHES = BENEFITS.filter((benefit) => benefit !== 'ads');

/** Our own card for Plus, with another pitch each day. Paid accounts see nothing. */
export function AdSlot() {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus' });
  const [plus, upgrade] = [useHasPlus(), useUpgrade()];
  const pitch = PITCHES[dayOfMonth(useToday()) % PITCHES.length];
  if (plus || !pitch) return null;

  const feature = t(`features.${pitch}.title`);
  return (
    <ListCard>
      <Row
        testID="ad"
        leading={<IconTile {...BENEFIT_LOOKS[pitch]} />}
        title={t(`features.${pitch}.headline`)}
        subtitle={t('ad.line', { feature })}
        trailing={<Badge label={t('ad.label')} />}
        onPress={() => upgrade.offer(pitch)}
      />
    </ListCard>
  );
}
