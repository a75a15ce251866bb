import type { Category } from '@/domain/ledger/category';
import { IconTile, storedIcon } from '../common';

export const CategoryTile = ({
  category,
  size,
}: {
  category: Category | undefined;
  size?: number;
}) => <IconTile icon={storedIcon(category?.icon)} hue={category?.hue ?? 'slate'} size={size} />;
