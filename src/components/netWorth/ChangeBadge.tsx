import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { growthOf, type TrendPoint } from '@/domain/netWorth/worth';
import { useFormat } from '@/src/hooks/common/useFormat';
import { Badge } from '../common';

/** Outside these, the amount says more than a percentage would. */
const isTelling = (growth: number) => growth >= 0.001 && growth < 10;

interface ChangeBadgeProps {
  point: TrendPoint;
  currency: string;
  current: boolean;
}

export function ChangeBadge({ point, currency, current }: ChangeBadgeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!point.change) return null;
  const direction = point.change > 0 ? 'up' : 'down';
  const growth = Math.abs(growthOf(point) ?? 0);
  const size =
    current && isTelling(growth)
      ? format.percent(growth, 1)
      : format.money(Math.abs(point.change), currency, { trim: true });
  const change = current ? t('netWorth.thisMonth', { change: size }) : size;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`netWorth.${direction}`, { change })}
      style={styles.frame}
    >
      <Badge
        icon={`arrow-${direction}`}
        tone={direction === 'up' ? 'positive' : 'danger'}
        label={change}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1 } });
