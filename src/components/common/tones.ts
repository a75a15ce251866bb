import type { ColorName } from '@/src/constants/colors';

export const TONES = {
  neutral: { ink: 'quiet', fill: 'inset' },
  accent: { ink: 'accent', fill: 'tint' },
  positive: { ink: 'positive', fill: 'positiveSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  onFill: { ink: 'onFill', fill: 'fillShade' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
