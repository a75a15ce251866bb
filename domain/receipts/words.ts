import { fold } from '../values/text';

const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'l', 4: 'a', 5: 's', 7: 't' };

const spacedWords = (text: string) =>
  fold(text)
    .replace(/(?<=[a-z])[01457](?=[a-z])/g, (digit) => LOOKALIKES[digit] ?? digit)
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();

export const lettersOf = (text: string): string => spacedWords(text).replace(/ /g, '');

/**
 * A text's words, and on a second line the same without spaces, since recognition both drops
 * spaces and adds them ("AMOUNTDUE", "T O T A L").
 */
export function wordsOf(text: string): string {
  const words = spacedWords(text);
  return `${words}\n${words.replace(/ /g, '')}`;
}

/** Tests `wordsOf` for any of the patterns, which spaces part. `<` and `>` are a word's edges. */
export const anyOf = (patterns: string): RegExp =>
  new RegExp(fold(patterns).trim().replace(/\s+/g, '|').replace(/[<>]/g, '\\b'), 'm');

/** A pattern for the word with one letter wrong or lost. */
export const withOneSlip = (word: string): string =>
  `(${[...word].map((_, at) => `${word.slice(0, at)}[a-z]?${word.slice(at + 1)}`).join('|')})`;
