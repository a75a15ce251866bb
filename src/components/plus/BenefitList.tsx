import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '@/domain/plus/entitlement';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Card, HStack, Icon, IconTile, Text, VStack } from '../common';
import { BENEFIT_LOOKS, BENEFITS, type Benefit } from './benefits';

/** What Plus gives, led by the thing that the person came for. */
export function BenefitList({ wanted }: { wanted?: Benefit }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus.features' });
  const { hues } = useTheme();
  return (
    <Card tinted feature gap={8}>
      {wanted && (
        <HStack gap={12}>
          <IconTile {...BENEFIT_LOOKS[wanted]} />
          <VStack grow>
            <Text weight="semibold">{t(`${wanted}.title`)}</Text>
            <Text variant="caption" color="quiet">
              {t(`${wanted}.free`, FREE_LIMITS)}
            </Text>
          </VStack>
        </HStack>
      )}
      {BENEFITS.filter((benefit) => benefit !== wanted).map((benefit) => {
        const { icon, hue } = BENEFIT_LOOKS[benefit];
        return (
          <HStack key={benefit} gap={12}>
            <VStack align="center" style={{ width: wanted ? 40 : 24 }}>
              <Icon name={icon} size={18} tint={hues[hue].solid} />
            </VStack>
            <Text variant="secondary" weight="medium" grow>
              {t(`${benefit}.title`)}
            </Text>
          </HStack>
        );
      })}
    </Card>
  );
}
