import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCategoryActions } from '@/src/hooks/categories/useCategoryActions';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import {
  Arriving,
  Button,
  Header,
  HStack,
  IconButton,
  ListCard,
  Row,
  Screen,
  TILE_INSET,
} from '../common';
import { CategoryTile } from '../ledger/CategoryTile';

export function CategoriesScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, { list }, { move }] = [
    useRouter(),
    useCategories(ledger),
    useCategoryActions(ledger),
  ];
  const [ordering, setOrdering] = useState(false);
  const edit = (id?: string) =>
    router.push({ pathname: '/categories/edit', params: { ledger: ledger.id, id } });

  return (
    <Screen
      header={
        <Header
          title={t('categories.title')}
          subtitle={ledgerName(ledger)}
          trailing={
            <IconButton
              icon={ordering ? 'checkmark' : 'swap-vertical'}
              label={t(ordering ? 'common.done' : 'categories.reorder')}
              onPress={() => setOrdering(!ordering)}
            />
          }
        />
      }
      footer={<Button label={t('categories.add')} icon="add" onPress={edit} />}
    >
      {list.length === 0 ? (
        <Arriving rows={5} />
      ) : (
        <ListCard inset={TILE_INSET}>
          {list.map((category, position) => (
            <Row
              key={category.id}
              testID="category-row"
              title={category.name}
              subtitle={category.forIncome ? t('categories.forIncome') : undefined}
              leading={<CategoryTile category={category} />}
              chevron={!ordering}
              onPress={ordering ? undefined : () => edit(category.id)}
              trailing={
                ordering && (
                  <HStack gap={0}>
                    <IconButton
                      icon="arrow-up"
                      label={t('categories.moveUp', { name: category.name })}
                      plain
                      disabled={position === 0}
                      onPress={() => move(category, position - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={t('categories.moveDown', { name: category.name })}
                      plain
                      disabled={position === list.length - 1}
                      onPress={() => move(category, position + 1)}
                    />
                  </HStack>
                )
              }
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
