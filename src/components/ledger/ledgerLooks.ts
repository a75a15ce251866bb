import type { Hue } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import type { IconName } from '../common';

export const LEDGER_LOOKS: Record<Ledger['kind'], { icon: IconName; hue: Hue }> = {
  personal: { icon: 'wallet', hue: 'teal' },
  household: { icon: 'home', hue: 'blue' },
  sub: { icon: 'albums', hue: 'violet' },
};
