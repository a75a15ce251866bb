import { useTranslation } from 'react-i18next';
import { isSpending, type Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useDayName } from '@/src/hooks/common/useFormat';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { useEntryActions } from '@/src/hooks/ledger/useEntryActions';
import { useEntryWords } from '@/src/hooks/ledger/useEntryWords';
import { Button, Card, Fact, HStack, Money, Sheet, Text, VStack } from '../common';
import { CategoryTile } from './CategoryTile';
import { AMOUNT_COLORS } from './EntryRow';

interface EntrySheetProps {
  ledger: Ledger;
  entry: Entry;
  onClose(): void;
}

export function EntrySheet({ ledger, entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const [dayName, splitWords] = [useDayName(), useSplitWords()];
  const { couple, category, title, payment } = useEntryWords(ledger, entry);
  const actions = useEntryActions(ledger, entry);
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <HStack gap={12}>
        <CategoryTile category={category} size={56} />
        <VStack grow>
          <Money
            amount={entry.amountHome}
            currency={ledger.currency}
            signed
            color={AMOUNT_COLORS[entry.kind]}
          />
          <Text variant="secondary" color="quiet">
            {payment ?? t(`entry.kinds.${entry.kind}`)}
          </Text>
        </VStack>
      </HStack>
      <Card>
        <Fact label={t('entry.date')} value={dayName(entry.date, 'weekday')} />
        {category && <Fact label={t('entry.category')} value={category.name} />}
        {couple && isSpending(entry.kind) && (
          <Fact label={t('household.split.title')} value={splitWords.shares(couple, entry)} />
        )}
        {!!entry.note && <Fact label={t('entry.note')} value={entry.note} />}
      </Card>
      {actions && (
        <HStack>
          <Button
            label={t('common.delete')}
            icon="trash"
            variant="danger"
            grow
            onPress={closeAnd(actions.remove)}
          />
          <Button label={t('common.edit')} icon="pencil" grow onPress={closeAnd(actions.edit)} />
        </HStack>
      )}
      {!actions && couple && !ledger.archived && (
        <Text variant="caption" color="quiet" align="center">
          {t('ledger.authorOnly', { name: couple.partner.name })}
        </Text>
      )}
    </Sheet>
  );
}
