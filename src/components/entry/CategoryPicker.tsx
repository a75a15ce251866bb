import { useState } from 'react';
import { suitsKind } from '@/domain/capture/merchantRules';
import { otherCategoryId } from '@/domain/ledger/category';
import type { EntryKind } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { ChipRow } from '../common';
import { CategoryChips } from '../ledger/CategoryChips';

interface CategoryPickerProps {
  ledger: Ledger;
  kind: EntryKind;
  value: string;
  onChange(categoryId: string): void;
}

/** A category that was set without a tap moves to the front, where it can be seen. */
export function CategoryPicker({ ledger, kind, value, onChange }: CategoryPickerProps) {
  const categories = useCategories(ledger);
  const chosenId = categories.resolveId(value);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [frontId, setFrontId] = useState<string | null>(null);
  const wantsFront = chosenId === otherCategoryId(ledger.id) ? null : chosenId;
  if (chosenId !== tappedId && frontId !== wantsFront) setFrontId(wantsFront);

  const offered = categories.list.filter((each) => each.id === chosenId || suitsKind(each, kind));
  return (
    <ChipRow key={frontId}>
      <CategoryChips
        categories={[
          ...offered.filter(({ id }) => id === frontId),
          ...offered.filter(({ id }) => id !== frontId),
        ]}
        chosenId={chosenId}
        onChoose={(id) => {
          setTappedId(id);
          onChange(id);
        }}
      />
    </ChipRow>
  );
}
