import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);

export const optionalText = (maxLength: number) => z.string().trim().max(maxLength, 'tooLong');
export const requiredText = (maxLength: number) => optionalText(maxLength).min(1, 'required');
export const nameSchema = requiredText(MAX_NAME_LENGTH);

const PLAIN_ASCII = /^[ -~]*$/;
const STROKED_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Lower case without accents, for comparing what people type. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđı]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
}

/** Orders ids, days and months the same way on every device, whatever its locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
