import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useAction } from '@/src/hooks/common/useAction';
import { useEntryCount, useManageLedger } from '@/src/hooks/subLedgers/useManageLedger';
import { Dialog, IconTile, Row } from '../common';
import { CurrencySheet } from '../currency/CurrencySheet';

/** A private ledger's currency, which can change until it has an entry. */
export function CurrencyRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [manage, isEmpty] = [useManageLedger(), useEntryCount(ledger) === 0];
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<string | null>(null);
  const change = useAction(async (currency: string) => {
    await manage({ action: 'changeCurrency', ledgerId: ledger.id, currency });
    setPicked(null);
  });

  return (
    <>
      <Row
        title={t('common.currency.title')}
        subtitle={t(isEmpty ? 'subLedgers.currencyHint' : 'subLedgers.currencyFixed')}
        value={ledger.currency}
        leading={<IconTile icon="cash" hue="teal" />}
        chevron={isEmpty}
        onPress={isEmpty ? () => setPicking(true) : undefined}
      />
      {picking && (
        <CurrencySheet
          value={ledger.currency}
          onChange={(currency) => {
            change.reset();
            if (currency !== ledger.currency) setPicked(currency);
          }}
          onClose={() => setPicking(false)}
        />
      )}
      {picked && (
        <Dialog
          title={t('subLedgers.changeCurrency.title', { currency: picked })}
          message={t(`subLedgers.changeCurrency.${ledger.kind === 'sub' ? 'sub' : 'personal'}`, {
            currency: ledger.currency,
          })}
          confirmLabel={t('subLedgers.changeCurrency.confirm')}
          busy={change.pending}
          refusal={change.refusal}
          onConfirm={() => change.run(picked)}
          onCancel={() => setPicked(null)}
        />
      )}
    </>
  );
}
