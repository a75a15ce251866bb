import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalPrice, type ListLine, type ListName } from '@/domain/couple/lists';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLines, useListActions } from '@/src/hooks/couple/useLists';
import type { Couple } from '@/src/hooks/household/useCouple';
import { AdaptiveStack, Arriving, Button, EmptyState, ListCard, Text } from '../common';
import { AddItem } from './AddItem';
import { ITEM_INSET, ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { LogShoppingSheet } from './LogShoppingSheet';
import { LIST_LOOKS } from './looks';

export function SharedList({ couple, list }: { couple: Couple; list: ListName }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'couple' });
  const [format, actions] = [useFormat(), useListActions(couple)];
  const lines = useLines(couple)?.filter(({ item }) => item.list === list);
  const [openId, setOpenId] = useState<string | null>(null);
  // Held as they were at the tap, so what the partner ticks meanwhile stays on the list.
  const [toLog, setToLog] = useState<ListLine[] | null>(null);
  if (!lines) return <Arriving />;

  const { archived, currency } = couple.ledger;
  const open = lines.find(({ item }) => item.id === openId);
  const ticked = lines.filter(({ done }) => done);
  const outstanding = totalPrice(lines) - totalPrice(ticked);

  return (
    <>
      <ListCard inset={lines.length > 0 ? ITEM_INSET : 0}>
        {lines.length === 0 && (
          <EmptyState
            {...LIST_LOOKS[list]}
            title={t(`empty.${list}.title`)}
            hint={t(archived ? 'emptyClosed' : `empty.${list}.hint`)}
          />
        )}
        {lines.map((line) => (
          <ItemRow
            key={line.item.id}
            couple={couple}
            line={line}
            onToggle={() => actions.toggle(line)}
            onOpen={() => setOpenId(line.item.id)}
          />
        ))}
        {!archived && (
          <AddItem
            list={list}
            currency={currency}
            onAdd={(words) => actions.add(list, words, lines)}
          />
        )}
      </ListCard>
      {list === 'wishlist' && outstanding > 0 && (
        <Text variant="secondary" color="quiet" align="center">
          {t('stillToGet', { amount: format.money(outstanding, currency) })}
        </Text>
      )}
      {ticked.length > 0 && !archived && (
        <AdaptiveStack align="stretch">
          <Button
            label={t('clear')}
            variant="neutral"
            small
            grow
            onPress={() => actions.clear(ticked)}
          />
          {list === 'shopping' && (
            <Button
              label={t('expense.open')}
              variant="secondary"
              small
              grow
              onPress={() => setToLog(ticked)}
            />
          )}
        </AdaptiveStack>
      )}
      {open && <ItemSheet couple={couple} line={open} onClose={() => setOpenId(null)} />}
      {toLog && <LogShoppingSheet couple={couple} ticked={toLog} onClose={() => setToLog(null)} />}
    </>
  );
}
