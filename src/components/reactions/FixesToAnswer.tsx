import { useTranslation } from 'react-i18next';
import type { Fix } from '@/domain/reactions/fix';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSharedEntry } from '@/src/hooks/household/useSharedEntry';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { entryTitle } from '@/src/hooks/ledger/useEntryWords';
import { useFixesToAnswer } from '@/src/hooks/reactions/useFixes';
import { FixCard } from './FixCard';

function FixToAnswer({ couple, fix }: { couple: Couple; fix: Fix }) {
  const { t } = useTranslation();
  const categories = useCategories(couple.ledger);
  const { entry } = useSharedEntry(couple.ledger, fix.entryId, fix.suggestion.month);
  if (!entry) return null;
  const headline = t('reactions.fix.theirsTo', {
    name: couple.partner.name,
    title: entryTitle(entry, categories.find(entry.categoryId)),
  });
  return <FixCard couple={couple} entry={entry} fix={fix} headline={headline} />;
}

export const FixesToAnswer = ({ couple }: { couple: Couple }) =>
  useFixesToAnswer(couple).map((fix) => (
    <FixToAnswer key={fix.entryId} couple={couple} fix={fix} />
  ));
