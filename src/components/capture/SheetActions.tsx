import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/domain/server/refusal';
import { AdaptiveStack, Button, RefusalNotice } from '../common';

interface SheetActionsProps {
  refusal: Refusal | null;
  onSave(): void;
  /** Left out for something that is not stored yet. */
  onDelete?(): void;
  onClose(): void;
}

export function SheetActions({ refusal, onSave, onDelete, onClose }: SheetActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <RefusalNotice refusal={refusal} />
      <AdaptiveStack>
        {onDelete && (
          <Button
            label={t('common.delete')}
            icon="trash"
            variant="danger"
            grow
            onPress={() => {
              onClose();
              onDelete();
            }}
          />
        )}
        <Button label={t('common.save')} grow onPress={onSave} />
      </AdaptiveStack>
    </>
  );
}
