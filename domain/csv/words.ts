import { fold } from '../values/text';

const COMPARED_LENGTH = 200;

/** Text as it is compared with word lists: lower case, no accents, one space between words. */
export const plainWords = (text: string): string =>
  fold(text.slice(0, COMPARED_LENGTH))
    .replace(/[\s!-/:-@[-`{-~’°]+/g, ' ')
    .trim();

/** A word list is patterns with commas between them. */
export const patternsOf = (list: string): string[] =>
  fold(list)
    .trim()
    .split(/\s*,\s*/);

/** Matches plain words that are one of the list. */
export const oneOf = (list: string) => new RegExp(`^(?:${patternsOf(list).join('|')})$`);

/** Matches plain words that have one of the list among them. */
export const mentioning = (list: string) =>
  new RegExp(`(?:^| )(?:${patternsOf(list).join('|')})(?: |$)`);
