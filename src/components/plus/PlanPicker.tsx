import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { yearlySaving, type Offer, type Plan } from '@/domain/plus/plans';
import { useFormat } from '@/src/hooks/common/useFormat';
import { AdaptiveStack, Badge, HStack, Text, VStack } from '../common';
import { ChoiceCard, ChoiceMark } from './ChoiceCard';

interface PlanPickerProps {
  offers: Offer[];
  chosen: Plan;
  onChoose(plan: Plan): void;
}

export function PlanPicker({ offers, chosen, onChoose }: PlanPickerProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus' });
  const format = useFormat();
  const saving = yearlySaving(offers);
  return (
    <VStack role="radiogroup" aria-label={t('choosePlan')} gap={8}>
      {offers.map(({ plan, displayPrice }) => (
        <ChoiceCard
          key={plan}
          chosen={plan === chosen}
          onPress={() => onChoose(plan)}
          style={styles.plan}
        >
          <ChoiceMark chosen={plan === chosen} />
          <AdaptiveStack gap={12} grow>
            <VStack grow>
              <HStack wrap>
                <Text weight="semibold">{t(`plans.${plan}.name`)}</Text>
                {plan === 'yearly' && saving > 0 && (
                  <Badge tone="positive" label={t('saving', { percent: format.percent(saving) })} />
                )}
              </HStack>
              <Text variant="caption" color="quiet">
                {t(`plans.${plan}.note`)}
              </Text>
            </VStack>
            <Text variant="section" figures>
              {displayPrice}
            </Text>
          </AdaptiveStack>
        </ChoiceCard>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
