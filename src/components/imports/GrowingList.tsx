import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Row } from '../common';

const AT_FIRST = 5;
const A_STEP = 50;

interface GrowingListProps<Item> {
  items: readonly Item[];
  inset?: number;
  children(item: Item): ReactElement;
}

/** A card with the first few of many rows, and more on request. */
export function GrowingList<Item>({ items, inset, children }: GrowingListProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <ListCard inset={inset}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Row
          title={t('imports.more', { left: items.length - shown })}
          titleColor="accent"
          onPress={() => setShown(shown + A_STEP)}
        />
      )}
    </ListCard>
  );
}
