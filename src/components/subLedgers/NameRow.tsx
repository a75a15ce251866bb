import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Ledger } from '@/domain/ledger/ledger';
import { nameSchema } from '@/domain/values/text';
import { useAction } from '@/src/hooks/common/useAction';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useEditLedger } from '@/src/hooks/subLedgers/useEditLedger';
import { Button, FormField, IconTile, RefusalNotice, Row, Sheet } from '../common';

const renameSchema = z.object({ name: nameSchema });

function RenameSheet({ ledger, onClose }: { ledger: Ledger; onClose(): void }) {
  const { t } = useTranslation();
  const edit = useEditLedger(ledger);
  const form = useSchemaForm(renameSchema, { name: ledger.name });
  const rename = useAction((name: string) => edit({ name }).then(onClose));
  const submit = form.handleSubmit(({ name }) => rename.run(name));
  return (
    <Sheet title={t('subLedgers.rename')} sticky={form.formState.isDirty} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('subLedgers.name')}
        onSubmitEditing={submit}
      />
      <RefusalNotice refusal={rename.refusal} />
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

export function NameRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Row
        title={t('subLedgers.rename')}
        leading={<IconTile icon="text" hue="violet" />}
        chevron
        onPress={() => setRenaming(true)}
      />
      {renaming && <RenameSheet ledger={ledger} onClose={() => setRenaming(false)} />}
    </>
  );
}
