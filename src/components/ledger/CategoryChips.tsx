import { memo } from 'react';
import type { Category } from '@/domain/ledger/category';
import { useStableCallback } from '@/src/hooks/common/useStableCallback';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Chip, storedIcon } from '../common';

interface CategoryChipsProps {
  categories: readonly Category[];
  chosenId: string | null;
  onChoose(categoryId: string): void;
}

interface CategoryChipProps extends Pick<CategoryChipsProps, 'onChoose'> {
  category: Category;
  selected: boolean;
}

const CategoryChip = memo(function CategoryChip({
  category: { id, name, icon, hue },
  selected,
  onChoose,
}: CategoryChipProps) {
  const { hues } = useTheme();
  return (
    <Chip
      label={name}
      icon={storedIcon(icon)}
      iconTint={hues[hue].solid}
      selected={selected}
      onPress={() => onChoose(id)}
    />
  );
});

/** Goes inside a ChipRow. */
export function CategoryChips({ categories, chosenId, onChoose }: CategoryChipsProps) {
  const choose = useStableCallback(onChoose);
  return categories.map((category) => (
    <CategoryChip
      key={category.id}
      category={category}
      selected={category.id === chosenId}
      onChoose={choose}
    />
  ));
}
