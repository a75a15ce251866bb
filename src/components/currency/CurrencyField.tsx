import { useState } from 'react';
import { useCurrencyNames } from '@/src/hooks/currency/useCurrencies';
import { PickerField } from '../common';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  label: string;
  hint?: string;
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ label, hint, value, onChange }: CurrencyFieldProps) {
  const [open, setOpen] = useState(false);
  const name = useCurrencyNames()[value];
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        value={name ? `${value} · ${name}` : value}
        onPress={() => setOpen(true)}
      />
      {open && <CurrencySheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
