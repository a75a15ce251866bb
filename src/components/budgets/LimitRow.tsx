import { useTranslation } from 'react-i18next';
import { usedFraction, type CategoryStanding } from '@/domain/budgets/standing';
import { GUTTER } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { HStack, Icon, Money, Ring, Row, storedIcon, Text } from '../common';
import { standingLook } from './standingLook';

const RING_SIZE = 44;
export const RING_INSET = GUTTER + RING_SIZE + 12;

function LimitRing({ category, standing }: Pick<CategoryStanding, 'category' | 'standing'>) {
  const { colors, hues } = useTheme();
  const { solid, soft } = hues[category.hue];
  const tint = standing && standing.left < 0 ? colors.danger : solid;
  const fraction = standing ? usedFraction(standing) : 0;
  return (
    <Ring size={RING_SIZE} thickness={4} track={soft} arcs={[{ fraction, tint }]}>
      <Icon name={storedIcon(category.icon)} size={18} tint={tint} />
    </Ring>
  );
}

interface LimitRowProps extends CategoryStanding {
  currency: string;
  onPress?(): void;
}

/** A category's icon in a ring that fills as its limit is spent. */
export function LimitRow({ category, spent, standing, currency, onPress }: LimitRowProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'budgets' });
  const format = useFormat();
  const look = standing && standingLook(standing);
  const use = t(!standing ? 'spent' : standing.carried ? 'spentOfCarried' : 'spentOf', {
    spent: format.money(spent, currency),
    limit: format.money(standing?.limit ?? 0, currency, { trim: true }),
    carried: format.money(standing?.carried ?? 0, currency, { trim: true, signed: true }),
  });

  return (
    <Row
      testID="limit-row"
      leading={<LimitRing category={category} standing={standing} />}
      title={category.name}
      subtitle={use}
      onPress={onPress}
      value={
        standing && look ? (
          <>
            <Money
              amount={Math.abs(standing.left)}
              currency={currency}
              variant="body"
              weight="semibold"
              color={look.alarm}
              fits={10}
            />
            <HStack gap={4}>
              {look.alarm && <Icon name="warning" size={12} color={look.alarm} />}
              <Text variant="caption" color={look.alarm ?? 'quiet'}>
                {t(`remainder.${look.state}`)}
              </Text>
            </HStack>
          </>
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
