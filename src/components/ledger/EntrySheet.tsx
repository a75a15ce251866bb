import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSpending, type Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { monthOf } from '@/domain/values/day';
import { useDayName } from '@/src/hooks/common/useFormat';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { useEntryActions } from '@/src/hooks/ledger/useEntryActions';
import { useEntryWords } from '@/src/hooks/ledger/useEntryWords';
import { useUserId } from '@/src/hooks/session/useSession';
import { ReceiptLink } from '../capture/ReceiptLink';
import { AdaptiveStack, Button, Card, Fact, HStack, Money, Sheet, Text, VStack } from '../common';
import { RateFacts } from '../fx/RateFacts';
import { EntryFix } from '../reactions/EntryFix';
import { EntryReactions } from '../reactions/EntryReactions';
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
  const [router, userId] = [useRouter(), useUserId()];
  const [typing, setTyping] = useState(false);
  const suggestFix = () =>
    router.push({
      pathname: '/suggest-fix',
      params: { id: ledger.id, entry: entry.id, month: monthOf(entry.date) },
    });
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={title} sticky={typing} onClose={onClose}>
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
        <RateFacts money={entry} homeCurrency={ledger.currency} />
        {couple && entry.ownerId !== userId && (
          <Fact label={t('couple.addedBy')} value={couple.partner.name} />
        )}
        {!!entry.note && <Fact label={t('entry.note')} value={entry.note} />}
        <ReceiptLink entry={entry} />
      </Card>
      {couple && <EntryFix couple={couple} entry={entry} />}
      {couple && <EntryReactions couple={couple} entryId={entry.id} onDraftChange={setTyping} />}
      {actions && (
        <AdaptiveStack>
          <Button
            label={t('common.delete')}
            icon="trash"
            variant="danger"
            grow
            onPress={closeAnd(actions.remove)}
          />
          <Button label={t('common.edit')} icon="pencil" grow onPress={closeAnd(actions.edit)} />
        </AdaptiveStack>
      )}
      {!actions && couple && !ledger.archived && (
        <Button
          label={t('reactions.fix.suggest')}
          icon="construct"
          variant="secondary"
          onPress={closeAnd(suggestFix)}
        />
      )}
    </Sheet>
  );
}
