import { MAX_NOTE_LENGTH, MAX_PAYEE_LENGTH } from '../ledger/entry';
import { MAX_NAME_LENGTH } from '../values/text';

// Apostrophes before the sign count too, so that guarding can always be undone.
const FORMULA = /^'*[=+\-@＝＋－＠]/;
const CONTROLS = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f]/g;

export const cleanText = (text: string): string => text.replace(CONTROLS, '').normalize().trim();

/** A leading apostrophe makes a spreadsheet keep `=2+3` as text. */
export function toCell(text: string): string {
  const clean = cleanText(text);
  return FORMULA.test(clean) ? `'${clean}` : clean;
}

export const fromCell = (cell: string): string =>
  cell && cleanText(cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

const cutTo = (limit: number, text: string) =>
  text.length <= limit ? text : `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;

export const joinNotes = (notes: readonly string[]): string =>
  [...new Set(notes)].filter(Boolean).join(' · ');

export interface EntryText {
  category: string;
  payee: string;
  note: string;
}

/** Fits text to an entry. A payee that is too long is kept whole in the note. */
export function fitText({ category, payee, note }: EntryText): EntryText & { lostText: boolean } {
  const fullNote = payee.length > MAX_PAYEE_LENGTH ? joinNotes([note, payee]) : note;
  return {
    category: cutTo(MAX_NAME_LENGTH, category),
    payee: cutTo(MAX_PAYEE_LENGTH, payee),
    note: cutTo(MAX_NOTE_LENGTH, fullNote),
    lostText: category.length > MAX_NAME_LENGTH || fullNote.length > MAX_NOTE_LENGTH,
  };
}
