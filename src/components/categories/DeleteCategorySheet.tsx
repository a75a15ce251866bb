import { useTranslation } from 'react-i18next';
import type { Category } from '@/domain/ledger/category';
import { ListCard, Row, Sheet, Text, TILE_INSET } from '../common';
import { CategoryTile } from '../ledger/CategoryTile';

interface DeleteCategorySheetProps {
  name: string;
  heirs: readonly Category[];
  onDelete(heir: Category): void;
  onClose(): void;
}

export function DeleteCategorySheet({ name, heirs, onDelete, onClose }: DeleteCategorySheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'categories' });
  return (
    <Sheet title={t('deleteTitle', { name })} onClose={onClose}>
      <Text variant="secondary" color="quiet">
        {t('deleteHint')}
      </Text>
      <ListCard inset={TILE_INSET}>
        {heirs.map((heir) => (
          <Row
            key={heir.id}
            title={t('moveTo', { name: heir.name })}
            leading={<CategoryTile category={heir} />}
            onPress={() => {
              onClose();
              onDelete(heir);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
