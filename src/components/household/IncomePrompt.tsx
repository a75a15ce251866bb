import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useIncomeGap } from '@/src/hooks/household/useMembership';
import { Notice } from '../common';

interface IncomePromptProps {
  couple: Couple;
  /** Leaves off the button, for a sheet that would cover the screen it opens. */
  plain?: boolean;
  onFollow?(): void;
}

/** Says why a split by income has fallen back to equal, and asks for the reader's own part. */
export function IncomePrompt({ couple, plain, onFollow }: IncomePromptProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.income' });
  const [router, gap] = [useRouter(), useIncomeGap(couple)];
  if (!gap) return null;
  const action = {
    label: t(`fill.${gap.needs}`),
    onPress() {
      onFollow?.();
      router.push('/income');
    },
  };
  return (
    <Notice
      tone="warning"
      message={t(`gaps.${gap.from}.${gap.needs}`, { name: couple.partner.name })}
      action={gap.from === 'me' && !plain ? action : undefined}
    />
  );
}
