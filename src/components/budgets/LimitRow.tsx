import { useTranslation } from 'react-i18next';
import { usedFraction, type CategoryStanding, type LimitStanding } from '@/domain/budgets/standing';
import { GUTTER } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { HStack, Icon, Money, Ring, Row, storedIcon, Text, VStack } from '../common';
import { standingLook } from './standingLook';

const RING_SIZE = 44;
export const RING_INSET = GUTTER + RING_SIZE + 12;

function Remainder({ standing, currency }: { standing: LimitStanding; currency: string }) {
  const { t } = useTranslation();
  const { state, alarm } = standingLook(standing);
  return (
    <VStack align="flex-end">
      <Money
        amount={Math.abs(standing.left)}
        currency={currency}
        variant="body"
        weight="semibold"
        color={alarm}
        fits={10}
      />
      <HStack gap={4}>
        {alarm && <Icon name="warning" size={12} color={alarm} />}
        <Text variant="caption" color={alarm ?? 'quiet'}>
          {t(`budgets.remainder.${state}`)}
        </Text>
      </HStack>
    </VStack>
  );
}

interface LimitRowProps extends CategoryStanding {
  currency: string;
  onPress?(): void;
}

/** A category's icon in a ring that fills as its limit is spent. */
export function LimitRow({ category, spent, standing, currency, onPress }: LimitRowProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'budgets' });
  const [{ colors, hues }, format] = [useTheme(), useFormat()];
  const alarm = standing && standingLook(standing).alarm;
  const tint = alarm === 'danger' ? colors.danger : hues[category.hue].solid;
  const figures = {
    spent: format.money(spent, currency),
    limit: format.money(standing?.limit ?? 0, currency, { trim: true }),
    carried: format.money(standing?.carried ?? 0, currency, { trim: true, signed: true }),
  };

  return (
    <Row
      testID="limit-row"
      title={category.name}
      subtitle={t(!standing ? 'spent' : standing.carried ? 'spentOfCarried' : 'spentOf', figures)}
      onPress={onPress}
      leading={
        <Ring
          size={RING_SIZE}
          thickness={4}
          track={hues[category.hue].soft}
          arcs={[{ fraction: standing ? usedFraction(standing) : 0, tint }]}
        >
          <Icon name={storedIcon(category.icon)} size={18} tint={tint} />
        </Ring>
      }
      trailing={
        standing ? (
          <Remainder standing={standing} currency={currency} />
        ) : (
          onPress && (
            <Text variant="secondary" weight="semibold" color="accent">
              {t('setLimit')}
            </Text>
          )
        )
      }
    />
  );
}
