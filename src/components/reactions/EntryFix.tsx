import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/ledger/entry';
import type { Couple } from '@/src/hooks/household/useCouple';
import { fixHeadline, useFix } from '@/src/hooks/reactions/useFixes';
import { Notice } from '../common';
import { FixCard } from './FixCard';

/** An entry's open suggestion or, for the one who made it, the answer. */
export function EntryFix({ couple, entry }: { couple: Couple; entry: Entry }) {
  const { t } = useTranslation();
  const fix = useFix(couple, entry.id);
  if (!fix || couple.ledger.archived) return null;
  if (fix.status === 'open') {
    return <FixCard couple={couple} entry={entry} fix={fix} headline={fixHeadline(couple, fix)} />;
  }
  if (fix.seat !== couple.me.seat) return null;
  return (
    <Notice
      tone={fix.status === 'accepted' ? 'positive' : 'neutral'}
      icon="construct"
      message={t(`reactions.fix.answered.${fix.status}`, { name: couple.partner.name })}
    />
  );
}
