import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { MonthStanding } from '@/domain/budgets/standing';
import type { Ledger } from '@/domain/ledger/ledger';
import { useSetLimits } from '@/src/hooks/budgets/useSetLimits';
import { useSuggestions } from '@/src/hooks/budgets/useSuggestions';
import { feedback } from '@/src/hooks/common/feedback';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLocalValue } from '@/src/hooks/records/useLocalValue';
import {
  AdaptiveStack,
  Button,
  Card,
  Fact,
  HStack,
  IconTile,
  RefusalNotice,
  Text,
  VStack,
} from '../common';

const declinedInSchema = z.string().catch('');

/** Offers limits for what has none. Declining hides it until the next month. */
export function SuggestionCard({ ledger, month }: { ledger: Ledger; month: MonthStanding }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'budgets' });
  const [format, setLimits] = [useFormat(), useSetLimits()];
  const [declinedIn, decline] = useLocalValue(`suggestionsDeclined_${ledger.id}`, declinedInSchema);
  const { monthCount, suggestions } = useSuggestions(ledger);

  const rowOf = (id: string | null) => month.categories.find(({ category }) => category.id === id);
  const offered = suggestions
    .filter(({ categoryId }) => !(categoryId ? rowOf(categoryId)?.standing : month.total))
    .map((suggestion) => ({ ...suggestion, rollover: false }));

  const accept = useAction(async () => {
    await setLimits(ledger, offered);
    const lifted = offered.map((each) => ({ ...each, limit: null }));
    feedback.undoable(t('suggested.accepted'), () => setLimits(ledger, lifted));
  });
  if (offered.length === 0 || declinedIn === month.range.first) return null;

  return (
    <Card testID="suggested-budgets">
      <HStack gap={12}>
        <IconTile icon="sparkles" hue="violet" />
        <VStack grow>
          <Text role="heading" aria-level={2} weight="semibold">
            {t('suggested.title')}
          </Text>
          <Text variant="caption" color="quiet">
            {t('suggested.basis', { count: monthCount })}
          </Text>
        </VStack>
      </HStack>
      <VStack gap={4}>
        {offered.map(({ categoryId, limit }) => (
          <Fact
            key={categoryId ?? ledger.id}
            label={rowOf(categoryId)?.category.name ?? t('monthly')}
            value={format.money(limit, ledger.currency, { trim: true })}
          />
        ))}
      </VStack>
      <RefusalNotice refusal={accept.refusal} />
      <AdaptiveStack>
        <Button
          label={t('suggested.decline')}
          variant="neutral"
          small
          grow
          onPress={() => decline(month.range.first)}
        />
        <Button
          label={t('suggested.accept', { count: offered.length })}
          small
          grow
          onPress={accept.run}
        />
      </AdaptiveStack>
    </Card>
  );
}
