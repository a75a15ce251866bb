import { StyleSheet } from 'react-native';
import type { Change } from '@/domain/insights/comparison';
import { directionOf, useChangeWords } from '@/src/hooks/insights/useComparison';
import { Badge, HStack, Icon, Text } from '../common';
import { TONES } from '../common/tones';

/** Spending more is a fact and not a fault, so only spending less has a colour. */
const LOOKS = {
  more: { icon: 'arrow-up', tone: 'neutral' },
  less: { icon: 'arrow-down', tone: 'positive' },
  same: { icon: undefined, tone: 'neutral' },
} as const;

interface ChangeProps {
  change: Change;
  currency: string;
}

export function ChangeMark({ change: { by }, currency }: ChangeProps) {
  const { icon, tone } = LOOKS[directionOf(by)];
  const { ink } = TONES[tone];
  return (
    <HStack gap={2} style={styles.mark}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" weight="medium" color={ink}>
        {useChangeWords(currency).inMoney(by)}
      </Text>
    </HStack>
  );
}

export function ChangeBadge({ change, currency }: ChangeProps) {
  const label = useChangeWords(currency).inPercent(change);
  return label ? <Badge {...LOOKS[directionOf(change.by)]} label={label} /> : null;
}

const styles = StyleSheet.create({ mark: { flexShrink: 1 } });
