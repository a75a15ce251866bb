import type { Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { suggestPayees } from '@/domain/ledger/search';
import { useLatestEntries } from '@/src/hooks/ledger/useEntries';
import { Chip, ChipRow } from '../common';

const ENTRIES_CONSULTED = 400;
const SHOWN = 6;

interface PayeeSuggestionsProps {
  ledger: Ledger;
  typed: string;
  /** Gets the latest entry of the payee that was chosen. */
  onChoose(latest: Entry): void;
}

export function PayeeSuggestions({ ledger, typed, onChoose }: PayeeSuggestionsProps) {
  const { entries } = useLatestEntries(ledger, ENTRIES_CONSULTED);
  const suggestions = suggestPayees(entries, typed, SHOWN);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((entry) => (
        <Chip
          key={entry.id}
          label={entry.payee}
          icon="time-outline"
          quiet
          onPress={() => onChoose(entry)}
        />
      ))}
    </ChipRow>
  );
}
