import type { Category } from '@/domain/ledger/category';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Chip, storedIcon } from '../common';

interface CategoryChipsProps {
  categories: readonly Category[];
  chosenId: string | null;
  onChoose(categoryId: string): void;
}

/** Goes inside a ChipRow. */
export function CategoryChips({ categories, chosenId, onChoose }: CategoryChipsProps) {
  const { hues } = useTheme();
  return categories.map(({ id, name, icon, hue }) => (
    <Chip
      key={id}
      label={name}
      icon={storedIcon(icon)}
      iconTint={hues[hue].solid}
      selected={id === chosenId}
      onPress={() => onChoose(id)}
    />
  ));
}
