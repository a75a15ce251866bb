import type { Hue } from '@/domain/ledger/category';
import { PLUS_FEATURES } from '@/domain/plus/entitlement';
import type { IconName } from '../common';

export const BENEFITS = [...PLUS_FEATURES, 'ads'] as const;
export type Benefit = (typeof BENEFITS)[number];

export const BENEFIT_LOOKS: Record<Benefit, { icon: IconName; hue: Hue }> = {
  subLedgers: { icon: 'albums', hue: 'violet' },
  trips: { icon: 'airplane', hue: 'blue' },
  goals: { icon: 'flag', hue: 'green' },
  widgets: { icon: 'grid', hue: 'teal' },
  themes: { icon: 'color-palette', hue: 'pink' },
  csv: { icon: 'document-text', hue: 'amber' },
  ads: { icon: 'eye-off', hue: 'coral' },
};
