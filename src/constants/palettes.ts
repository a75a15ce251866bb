import type { ThemeName } from '@/domain/plus/themes';
import { LEDGER_FILLS, type Colors } from './colors';

/** What a theme changes. Warning and category colours mean something, so they stay. */
export interface Palette {
  light: Partial<Colors>;
  dark: Partial<Colors>;
  fills: typeof LEDGER_FILLS;
}

type Grounds = Pick<
  Colors,
  'page' | 'card' | 'inset' | 'border' | 'tint' | 'tintBorder' | 'accent'
>;

const night = (grounds: Grounds) => ({ ...grounds, raised: grounds.page, onAccent: grounds.page });

export const PALETTES: Record<ThemeName, Palette> = {
  default: { light: {}, dark: {}, fills: LEDGER_FILLS },
  forest: {
    light: {
      page: '#F7FAF5',
      inset: '#F0F5EE',
      border: '#DFE8DC',
      tint: '#EDF8EC',
      tintBorder: '#D0E9CE',
      accent: '#23693B',
    },
    dark: night({
      page: '#0F1A14',
      card: '#1A2A20',
      inset: '#2C4034',
      border: '#2C4034',
      tint: '#14331F',
      tintBorder: '#22542F',
      accent: '#9BDCA8',
    }),
    fills: { personal: '#23693B', household: '#14575A', sub: '#55661B' },
  },
  lagoon: {
    light: {
      page: '#F4FAFB',
      inset: '#ECF6F7',
      border: '#D8E8EB',
      tint: '#E8F9FB',
      tintBorder: '#C3EAF0',
      accent: '#0B6C82',
    },
    dark: night({
      page: '#0A1A20',
      card: '#132A33',
      inset: '#24404B',
      border: '#24404B',
      tint: '#0B323F',
      tintBorder: '#14536A',
      accent: '#7EDCEC',
    }),
    fills: { personal: '#0B6C82', household: '#27508F', sub: '#0B6B58' },
  },
  ember: {
    light: {
      page: '#FDF9F4',
      inset: '#F9F3EB',
      border: '#EDE2D5',
      tint: '#FFF3E8',
      tintBorder: '#FBDDC2',
      accent: '#A8430F',
    },
    dark: night({
      page: '#1C1410',
      card: '#2C211B',
      inset: '#45362D',
      border: '#42332A',
      tint: '#3D2212',
      tintBorder: '#66361A',
      accent: '#FDBA86',
    }),
    fills: { personal: '#B4460F', household: '#A3243B', sub: '#875A0B' },
  },
  blossom: {
    light: {
      page: '#FEF8FA',
      inset: '#FAF2F5',
      border: '#F0E0E7',
      tint: '#FEF1F6',
      tintBorder: '#FAD6E5',
      accent: '#B81E62',
    },
    dark: night({
      page: '#1D1118',
      card: '#2E1D27',
      inset: '#48313E',
      border: '#452F3C',
      tint: '#40162C',
      tintBorder: '#6D2248',
      accent: '#F9A8CE',
    }),
    fills: { personal: '#B81E62', household: '#86327F', sub: '#A6402F' },
  },
  iris: {
    light: {
      page: '#FAF9FE',
      inset: '#F4F3FB',
      border: '#E5E2F2',
      tint: '#F5F2FF',
      tintBorder: '#E2DAFD',
      accent: '#6538CF',
    },
    dark: night({
      page: '#151226',
      card: '#231F3A',
      inset: '#393456',
      border: '#363151',
      tint: '#2A1D57',
      tintBorder: '#44308C',
      accent: '#C7B8FD',
    }),
    fills: { personal: '#6538CF', household: '#3B47A8', sub: '#922A94' },
  },
  graphite: {
    light: {
      page: '#FAFAF9',
      inset: '#F4F4F3',
      border: '#E4E4E2',
      tint: '#F5F5F3',
      tintBorder: '#DBDBD8',
      accent: '#27272A',
    },
    dark: night({
      page: '#000000',
      card: '#18181B',
      inset: '#2E2E33',
      border: '#2E2E33',
      tint: '#202024',
      tintBorder: '#3F3F46',
      accent: '#E4E4E7',
    }),
    fills: { personal: '#34343A', household: '#44546A', sub: '#5F564E' },
  },
};
