import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PERSONAL_LEDGER_ID } from '@/domain/ledger/ledger';
import type { Edit } from '@/domain/records/edit';
import type { RefusalReason } from '@/domain/server/refusal';
import { dayAt } from '@/domain/values/day';
import { explain } from '@/src/hooks/common/feedback';
import { useFormat } from '@/src/hooks/common/useFormat';
import { entryIn } from '@/src/hooks/records/useRefusedEdits';
import { AdaptiveStack, Button, Card, Notice, Text } from '../common';

/** The fields by which a person would know a record of any collection. */
const NAMING_FIELDS = ['payee', 'title', 'text', 'name', 'label', 'note'];

interface RefusedEditCardProps {
  edit: Edit;
  reason: RefusalReason;
  onRetry(): void;
  onDiscard(): void;
}

export function RefusedEditCard({ edit, reason, onRetry, onDiscard }: RefusedEditCardProps) {
  const { t } = useTranslation();
  const [format, router] = [useFormat(), useRouter()];
  const fields: Record<string, unknown> = { ...edit.fields };
  const name = NAMING_FIELDS.map((field) => fields[field]).find(Boolean);
  const { amount, currency } = fields;

  return (
    <Card testID="refused-edit">
      <AdaptiveStack>
        <Text weight="semibold" grow>
          {name
            ? String(name)
            : t(edit.deleted ? 'sync.deletion' : 'sync.change', {
                day: format.day(dayAt(edit.editedAt)),
              })}
        </Text>
        {typeof amount === 'number' && typeof currency === 'string' && (
          <Text weight="semibold" figures>
            {format.money(amount, currency)}
          </Text>
        )}
      </AdaptiveStack>
      <Notice tone="warning" icon="alert-circle" message={explain({ reason })} />
      {entryIn(edit) && (
        <Button
          label={t('sync.saveToPersonal')}
          variant="secondary"
          small
          onPress={() =>
            router.push({
              pathname: '/entry',
              params: { ledger: PERSONAL_LEDGER_ID, refusedEdit: edit.id },
            })
          }
        />
      )}
      <AdaptiveStack>
        <Button label={t('common.discard')} variant="danger" small grow onPress={onDiscard} />
        <Button label={t('common.retry')} variant="neutral" small grow onPress={onRetry} />
      </AdaptiveStack>
    </Card>
  );
}
