import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentCategory } from '@/domain/capture/categoryNames';
import { firstMatch, type MerchantRule } from '@/domain/capture/merchantRules';
import { useAllCategories, useMerchantRules } from '@/src/hooks/capture/useMerchantRules';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import {
  Arriving,
  Button,
  EmptyState,
  Header,
  HStack,
  IconButton,
  ListCard,
  Notice,
  Row,
  Screen,
  TILE_INSET,
  VStack,
} from '../common';
import { CategoryTile } from '../ledger/CategoryTile';
import { RuleSheet } from './RuleSheet';

function RuleList({ onOpen }: { onOpen(rule: MerchantRule): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'merchantRules' });
  const [{ rules, move }, categories] = [useMerchantRules(), useAllCategories()];

  const largeText = useLargeText();
  return (
    <ListCard inset={TILE_INSET}>
      {rules.map((rule, place) => {
        const { match } = rule;
        const category = currentCategory(categories, rule.categoryId);
        const broader = firstMatch(rules.slice(0, place), match);
        return (
          <HStack key={rule.id} gap={0}>
            <VStack grow>
              <Row
                testID="merchant-rule"
                leading={!largeText && <CategoryTile category={category} />}
                title={match}
                titleColor={broader && 'warning'}
                subtitle={
                  broader
                    ? t('hidden', { match: broader.match })
                    : (category?.name ?? rule.categoryName)
                }
                onPress={() => onOpen(rule)}
              />
            </VStack>
            <IconButton
              plain
              icon="arrow-up"
              label={t('moveUp', { match })}
              disabled={place === 0}
              onPress={() => move(rule, place - 1)}
            />
            <IconButton
              plain
              icon="arrow-down"
              label={t('moveDown', { match })}
              disabled={place === rules.length - 1}
              onPress={() => move(rule, place + 1)}
            />
          </HStack>
        );
      })}
    </ListCard>
  );
}

export function MerchantRulesScreen() {
  const { t } = useTranslation();
  const { rules, arrived } = useMerchantRules();
  const [open, setOpen] = useState<{ rule?: MerchantRule } | null>(null);

  return (
    <Screen
      header={<Header title={t('merchantRules.title')} subtitle={t('common.onlyYou')} />}
      footer={<Button label={t('merchantRules.new')} icon="add" onPress={() => setOpen({})} />}
    >
      {rules.length > 0 ? (
        <>
          <Notice icon="pricetags" message={t('merchantRules.about')} />
          <RuleList onOpen={(rule) => setOpen({ rule })} />
        </>
      ) : arrived ? (
        <EmptyState
          icon="pricetags"
          title={t('merchantRules.emptyTitle')}
          hint={t('merchantRules.emptyHint')}
        />
      ) : (
        <Arriving />
      )}
      {open && <RuleSheet rule={open.rule} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
