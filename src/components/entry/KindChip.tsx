import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { entryKindSchema, type EntryKind } from '@/domain/ledger/entry';
import { Chip, OptionSheet } from '../common';

export function KindChip({ kind, onChange }: { kind: EntryKind; onChange(kind: EntryKind): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'entry' });
  const [open, setOpen] = useState(false);
  const name = t(`kinds.${kind}`);
  return (
    <>
      <Chip
        label={name}
        aria-label={t('chosenKind', { kind: name })}
        menu
        quiet
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('kind')}
          options={entryKindSchema.options.map((value) => ({
            value,
            title: t(`kinds.${value}`),
            subtitle: t(`kindHints.${value}`),
          }))}
          value={kind}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
