import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyChipProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyChip({ value, onChange }: CurrencyChipProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={value}
        aria-label={t('entry.chosenCurrency', { currency: value })}
        menu
        quiet
        onPress={() => setOpen(true)}
      />
      {open && <CurrencySheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
