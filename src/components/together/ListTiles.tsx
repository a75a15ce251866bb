import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listItemSchema } from '@/domain/couple/lists';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useLines } from '@/src/hooks/couple/useLists';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { AdaptiveStack, Card, FittedText, IconTile, Text, Touchable, VStack } from '../common';
import { LIST_LOOKS } from '../couple/looks';

/** A tile for each list, with how much is open on it. */
export function ListTiles({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [lines, open] = [useLines(couple), useOpenPage(couple.household.id)];
  const stacked = useLargeText();
  return (
    <AdaptiveStack align="stretch">
      {listItemSchema.shape.list.options.map((tab) => {
        const count = lines?.filter(({ item, done }) => item.list === tab && !done).length;
        const state = count
          ? t(`together.tiles.${tab}`, { count })
          : t(`together.emptyTiles.${tab}`);
        return (
          <Touchable key={tab} onPress={() => open('space', { tab })} style={styles.target}>
            <Card gap={stacked ? 12 : 8} style={[styles.tile, stacked && styles.wide]}>
              <IconTile {...LIST_LOOKS[tab]} size={36} />
              <VStack grow={stacked}>
                <FittedText variant="secondary" weight="semibold">
                  {t(`couple.tabs.${tab}`)}
                </FittedText>
                <Text variant="caption" color="quiet">
                  {lines ? state : t('common.loading')}
                </Text>
              </VStack>
            </Card>
          </Touchable>
        );
      })}
    </AdaptiveStack>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  wide: { flexDirection: 'row', alignItems: 'center' },
  tile: { flexGrow: 1, padding: 12, paddingRight: 4 },
});
