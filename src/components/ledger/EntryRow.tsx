import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry, EntryKind } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import type { ColorName } from '@/src/constants/colors';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useEntryWords } from '@/src/hooks/ledger/useEntryWords';
import { Row, Text, Touchable } from '../common';
import { RatePending } from '../fx/RateFacts';
import { EntryPills } from '../reactions/EntryPills';
import { CategoryTile } from './CategoryTile';

export const AMOUNT_COLORS: Record<EntryKind, ColorName> = {
  expense: 'text',
  refund: 'positive',
  income: 'positive',
  transfer: 'quiet',
};

export interface EntryRowProps {
  ledger: Ledger;
  entry: Entry;
  /** For a list that is not grouped by day. */
  dated?: boolean;
  onOpen(entryId: string): void;
}

export const EntryRow = memo(function EntryRow({ ledger, entry, dated, onOpen }: EntryRowProps) {
  const { t } = useTranslation();
  const [dayName, format] = [useDayName(), useFormat()];
  const { couple, category, title, amount, payment } = useEntryWords(ledger, entry);
  const details = [
    entry.kind !== 'expense' && t(`entry.kinds.${entry.kind}`),
    entry.payee && category?.name,
    payment ?? (dated ? dayName(entry.date) : entry.note),
  ];

  return (
    <Touchable testID="entry-row" onPress={() => onOpen(entry.id)}>
      <Row
        oneLine
        leading={<CategoryTile category={category} />}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        valueColor={AMOUNT_COLORS[entry.kind]}
        value={
          entry.currency === ledger.currency ? (
            amount
          ) : (
            <>
              <Text weight="semibold" color={AMOUNT_COLORS[entry.kind]} figures>
                {amount}
              </Text>
              <Text variant="caption" color="quiet" figures>
                {format.money(Math.abs(entry.amount), entry.currency)}
              </Text>
              <RatePending money={entry} />
            </>
          )
        }
      />
      {couple && <EntryPills couple={couple} entryId={entry.id} />}
    </Touchable>
  );
});
