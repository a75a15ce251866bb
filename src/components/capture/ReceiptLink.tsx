import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryFields } from '@/domain/ledger/entry';
import { useReceiptUri } from '@/src/hooks/capture/useReceiptPhoto';
import { Fact, Notice } from '../common';
import { ReceiptSheet } from './ReceiptSheet';

interface ReceiptNoticeProps {
  uri: string;
  message: string;
  onRemove?(): void;
}

export function ReceiptNotice({ message, ...photo }: ReceiptNoticeProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        icon="receipt"
        message={message}
        action={{ label: t('scan.view'), onPress: () => setOpen(true) }}
      />
      {open && <ReceiptSheet {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Opens an entry's receipt, or says where it is. An entry with none shows nothing. */
export function ReceiptLink({ entry }: { entry: Pick<EntryFields, 'receiptPath'> }) {
  const { t } = useTranslation();
  const uri = useReceiptUri(entry.receiptPath);
  if (!entry.receiptPath || uri === undefined) return null;
  return uri ? (
    <ReceiptNotice uri={uri} message={t('scan.attached')} />
  ) : (
    <Fact label={t('scan.receipt')} value={t('scan.elsewhere')} />
  );
}
