import { useTranslation } from 'react-i18next';
import type { LinkProblem } from '@/domain/capture/entryLink';
import type { EntryForm } from '@/src/hooks/entry/useEntryForm';
import { ReceiptNotice } from '../capture/ReceiptLink';
import { TemplateRow } from '../capture/TemplateRow';
import { Notice } from '../common';

interface EntryOriginProps {
  form: EntryForm;
  problem?: LinkProblem | null;
}

/** The top of the form: word of the receipt or link that it came from, or else the templates. */
export function EntryOrigin({ form, problem }: EntryOriginProps) {
  const { t } = useTranslation();
  const { scanned, photo } = form;
  const warning =
    scanned === null
      ? t('scan.failed')
      : problem && t(`shortcuts.problems.${problem.reason}`, { text: problem.text });

  return (
    <>
      {!!warning && <Notice tone="warning" icon="alert-circle" message={warning} />}
      {photo.uri ? (
        <ReceiptNotice
          uri={photo.uri}
          message={t(scanned ? 'scan.check' : 'scan.attached')}
          onRemove={photo.detach}
        />
      ) : (
        !warning && <TemplateRow form={form} />
      )}
    </>
  );
}
