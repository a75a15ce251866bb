import type { Hue } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';

export const LIGHT = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  /** The chosen segment of a control that sits on `inset`. */
  raised: '#FFFFFF',
  tint: '#EFF6FF',
  tintBorder: '#DBEAFE',
  border: '#E5E7EB',
  outline: '#7C8594',
  text: '#111827',
  quiet: '#5B6472',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  positive: '#15803D',
  positiveSoft: '#DCFCE7',
  warning: '#B45309',
  warningSoft: '#FEF5D1',
  danger: '#C81E1E',
  dangerSoft: '#FEECEC',
  /** Text on a ledger card or any other deep fill, in both modes. */
  onFill: '#FFFFFF',
  fillTrack: '#FFFFFF47',
  fillShade: '#00000026',
  scrim: '#030712',
};
export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  page: '#111827',
  card: '#1F2937',
  inset: '#374151',
  raised: '#111827',
  tint: '#172554',
  tintBorder: '#1E3A8A',
  border: '#323C4D',
  outline: '#8B95A5',
  text: '#F9FAFB',
  quiet: '#B4BCC8',
  accent: '#93C5FD',
  onAccent: '#111827',
  positive: '#4ADE80',
  positiveSoft: '#12351F',
  warning: '#FBBF24',
  warningSoft: '#3D2F0E',
  danger: '#FCA5A5',
  dangerSoft: '#451A1D',
};

/** `solid` is for graphics only; text on `soft` uses `ink`. */
export type HueColors = Record<Hue, { solid: string; soft: string; ink: string }>;

export const LIGHT_HUES: HueColors = {
  blue: { solid: '#3B82F6', soft: '#DFEBFE', ink: '#1D4ED8' },
  green: { solid: '#2C9957', soft: '#E0F2E7', ink: '#166534' },
  coral: { solid: '#DF5C3B', soft: '#FBE7E2', ink: '#9A3412' },
  amber: { solid: '#B37C0E', soft: '#F6EDD9', ink: '#854D0E' },
  teal: { solid: '#12939E', soft: '#DCF0F1', ink: '#115E59' },
  violet: { solid: '#8B6FE0', soft: '#EEE9FB', ink: '#5B21B6' },
  pink: { solid: '#DB5797', soft: '#FCE7F3', ink: '#9D174D' },
  slate: { solid: '#7C8594', soft: '#EBEDF0', ink: '#374151' },
};

export const DARK_HUES: HueColors = {
  blue: { solid: '#5E9DDE', soft: '#263C59', ink: '#BFDBFE' },
  green: { solid: '#8ECF82', soft: '#2E4541', ink: '#BBF7D0' },
  coral: { solid: '#F1A791', soft: '#473D45', ink: '#FED7AA' },
  amber: { solid: '#F5D690', soft: '#454640', ink: '#FDE68A' },
  teal: { solid: '#88CDD5', soft: '#2C4552', ink: '#99F6E4' },
  violet: { solid: '#B8A9E4', soft: '#393D59', ink: '#DDD6FE' },
  pink: { solid: '#F0A3C8', soft: '#4A2A44', ink: '#FBCFE8' },
  slate: { solid: '#9CA6B6', soft: '#353F4F', ink: '#E5E7EB' },
};

export const LEDGER_FILLS: Record<Ledger['kind'], string> = {
  household: '#2563EB',
  personal: '#0F766E',
  sub: '#6D28D9',
};
