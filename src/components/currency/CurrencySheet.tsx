import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrencySearch } from '@/src/hooks/currency/useCurrencies';
import { EmptyState, OptionList, SearchField, Sheet, Text } from '../common';

const SHOWN = 30;

interface CurrencySheetProps {
  value: string;
  onChange(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({ value, onChange, onClose }: CurrencySheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'common.currency' });
  const [query, setQuery] = useState('');
  const { matches, remember } = useCurrencySearch(query, value);

  return (
    <Sheet title={t('title')} tall onClose={onClose}>
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      {matches.length === 0 ? (
        <EmptyState icon="search" title={t('noneTitle')} hint={t('noneHint')} />
      ) : (
        <OptionList
          options={matches
            .slice(0, SHOWN)
            .map(({ code, name }) => ({ value: code, title: name, subtitle: code }))}
          value={value}
          onChange={(currency) => {
            remember(currency);
            onClose();
            onChange(currency);
          }}
        />
      )}
      {matches.length > SHOWN && (
        <Text variant="caption" color="quiet" align="center">
          {t('more')}
        </Text>
      )}
    </Sheet>
  );
}
