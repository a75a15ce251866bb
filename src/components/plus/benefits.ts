import type { Hue } from '@/domain/ledger/category';
import type { PlusFeature } from '@/domain/plus/entitlement';
import type { IconName } from '../common';

export type Benefit = PlusFeature | 'ads';

export const BENEFIT_LOOKS: Record<Benefit, { icon: IconName; hue: Hue }> = {
  subLedgers: { icon: 'albums', hue: 'violet' },
  trips: { icon: 'airplane', hue: 'blue' },
  goals: { icon: 'flag', hue: 'green' },
  widgets: { icon: 'grid', hue: 'teal' },
  themes: { icon: 'color-palette', hue: 'pink' },
  csv: { icon: 'document-text', hue: 'amber' },
  ads: { icon: 'eye-off', hue: 'coral' },
};

export const BENEFITS = Object.keys(BENEFIT_LOOKS) as Benefit[];
