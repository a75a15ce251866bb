import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useTheme } from '@/src/hooks/common/useTheme';
import { ledgerName, useOpenLedgers } from '@/src/hooks/ledger/useLedgers';
import { Button, Chip, IconTile, OptionSheet } from '../common';
import { LEDGER_LOOKS } from './ledgerLooks';

export function LedgerSwitcher({
  ledger,
  onChange,
}: {
  ledger: Ledger;
  onChange(ledger: Ledger): void;
}) {
  const { t } = useTranslation();
  const [router, ledgers, { hues }] = [useRouter(), useOpenLedgers(), useTheme()];
  const [open, setOpen] = useState(false);
  const { icon, hue } = LEDGER_LOOKS[ledger.kind];
  const name = ledgerName(ledger);

  return (
    <>
      <Chip
        label={name}
        aria-label={t('ledger.chosen', { name })}
        icon={icon}
        iconTint={hues[hue].solid}
        menu
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('ledger.choose')}
          options={ledgers.map((each) => ({
            value: each.id,
            title: ledgerName(each),
            subtitle: t(each.kind === 'household' ? 'ledger.shared' : 'ledger.private', {
              currency: each.currency,
            }),
            leading: <IconTile {...LEDGER_LOOKS[each.kind]} />,
          }))}
          value={ledger.id}
          onChange={(id) => onChange(ledgers.find((each) => each.id === id) ?? ledger)}
          onClose={() => setOpen(false)}
        >
          <Button
            label={t('subLedgers.manage')}
            variant="neutral"
            small
            onPress={() => {
              setOpen(false);
              router.push('/ledgers');
            }}
          />
        </OptionSheet>
      )}
    </>
  );
}
