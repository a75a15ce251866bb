import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usedFraction, type CategoryStanding } from '@/domain/budgets/standing';
import { GUTTER } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { HStack, Icon, Money, Ring, storedIcon, Text, Touchable, VStack } from '../common';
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
  const Frame = onPress ? Touchable : View;
  const use = t(!standing ? 'spent' : standing.carried ? 'spentOfCarried' : 'spentOf', {
    spent: format.money(spent, currency),
    limit: format.money(standing?.limit ?? 0, currency, { trim: true }),
    carried: format.money(standing?.carried ?? 0, currency, { trim: true, signed: true }),
  });
  const state = look && t(`remainder.${look.state}`);
  // Drawn, the amount and its word share a column; read out, they have to be neighbours.
  const remainder = standing && `${format.money(Math.abs(standing.left), currency)} ${state}`;
  const spoken = [category.name, use, remainder ?? (onPress && t('setLimit'))].filter(Boolean);

  return (
    <Frame
      testID="limit-row"
      accessible
      aria-label={spoken.join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <LimitRing category={category} standing={standing} />
      <VStack grow>
        <HStack>
          <Text weight="medium" numberOfLines={1} grow>
            {category.name}
          </Text>
          {standing && (
            <Money
              amount={Math.abs(standing.left)}
              currency={currency}
              variant="body"
              weight="semibold"
              color={look?.alarm}
            />
          )}
        </HStack>
        <HStack wrap align="flex-start" justify="space-between">
          <Text variant="caption" color="quiet">
            {use}
          </Text>
          {look && (
            <HStack gap={4} style={styles.state}>
              {look.alarm && <Icon name="warning" size={12} color={look.alarm} />}
              <Text variant="caption" color={look.alarm ?? 'quiet'}>
                {state}
              </Text>
            </HStack>
          )}
        </HStack>
      </VStack>
      {!standing && onPress && (
        <Text variant="secondary" weight="semibold" color="accent">
          {t('setLimit')}
        </Text>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  state: { marginLeft: 'auto' },
});
