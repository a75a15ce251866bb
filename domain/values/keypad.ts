import { decimalsOf } from './currency';
import { readTypedAmount } from './typedAmount';

export const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', 'back'] as const;
export type Key = (typeof KEYS)[number];

/** The amount's text after a key. A key that would make it no amount does nothing. */
export function pressKey(text: string, key: Key, currency: string): string {
  if (key === 'back') return text.slice(0, -1);
  if (key === '.') return text.includes('.') || decimalsOf(currency) === 0 ? text : `${text || 0}.`;
  const next = text === '0' ? key : text + key;
  return readTypedAmount(next, currency).problem ? text : next;
}

/** Drops the zeros that a currency has no room for. Other digits stay, for the person to correct. */
export function fitToCurrency(text: string, currency: string): string {
  const [whole = '', fraction] = text.split('.');
  const decimals = decimalsOf(currency);
  if (fraction === undefined || /[1-9]/.test(fraction.slice(decimals))) return text;
  return decimals === 0 ? whole : `${whole}.${fraction.slice(0, decimals)}`;
}
