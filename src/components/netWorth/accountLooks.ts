import type { Hue } from '@/domain/ledger/category';
import type { AccountType } from '@/domain/netWorth/account';
import type { IconName } from '../common';

export const ACCOUNT_LOOKS: Record<AccountType, { icon: IconName; hue: Hue }> = {
  investment: { icon: 'stats-chart', hue: 'violet' },
  bank: { icon: 'business', hue: 'blue' },
  cash: { icon: 'cash', hue: 'green' },
  creditCard: { icon: 'card', hue: 'coral' },
  loan: { icon: 'school', hue: 'amber' },
};
