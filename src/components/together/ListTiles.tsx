import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listItemSchema } from '@/domain/couple/lists';
import { useLines } from '@/src/hooks/couple/useLists';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { Card, FittedText, HStack, IconTile, Text, Touchable, VStack } from '../common';
import { LIST_LOOKS } from '../couple/looks';

/** A tile for each list, with how much is open on it. */
export function ListTiles({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [lines, open] = [useLines(couple), useOpenPage(couple.household.id)];
  return (
    <HStack align="stretch">
      {listItemSchema.shape.list.options.map((tab) => {
        const count = lines?.filter(({ item, done }) => item.list === tab && !done).length;
        const state = count
          ? t(`together.tiles.${tab}`, { count })
          : t(`together.emptyTiles.${tab}`);
        return (
          <Touchable key={tab} onPress={() => open('space', { tab })} style={styles.target}>
            <Card gap={8} style={styles.tile}>
              <IconTile {...LIST_LOOKS[tab]} size={36} />
              <VStack>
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
    </HStack>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: { flexGrow: 1, padding: 12, paddingRight: 4 },
});
