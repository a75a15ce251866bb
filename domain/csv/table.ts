import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { MAX_ROWS } from '../imports/record';
import { namesDateAndAmount } from './columnNames';
import { looksLikeDate } from './dateCell';
import { looksLikeNumber } from './numberCell';
import type { Refusal } from './problems';
import { looksLikeEntry, splitRecords, type Row } from './records';

const MAX_MEGABYTES = 20;
const MAX_COLUMNS = 200;
const MAX_TITLE_ROWS = 100;
const MAX_RECORDS = MAX_TITLE_ROWS + MAX_ROWS;
const TOO_MANY_ROWS: Refusal = { code: 'tooManyRows', limit: MAX_ROWS };

/** How workbooks, PDFs and statements in OFX, QIF or XML begin. */
const OTHER_FORMAT = /^(PK\x03\x04|[^]{2}\x11[^]{3}\x1a|%PDF|OFXHEADER|!Type:|\s*<[?!a-z])/i;

export interface Table {
  /** What stands above the header. */
  titles: Row[];
  /** A name for each column, empty where the file gives none. */
  header: string[];
  rows: Row[];
  separator: string;
}

type TableReading = { table: Table; refusal?: never } | { table?: never; refusal: Refusal };

/** Lets a picker refuse a file by its size, before loading it. */
export const sizeRefusal = (byteCount: number): Refusal | null =>
  byteCount > MAX_MEGABYTES * 2 ** 20 ? { code: 'tooLarge', limit: MAX_MEGABYTES } : null;

function decode(bytes: Uint8Array): string | null {
  try {
    return legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined);
  } catch {
    return null;
  }
}

/** Counts before the encoding is worked out, which takes seconds on a very long file. */
function hasFarTooManyRows(bytes: Uint8Array): boolean {
  const text = legacyHookDecode(bytes);
  const manyLines = text.split('\n', MAX_RECORDS + 1).length > MAX_RECORDS;
  return manyLines && splitRecords(text, MAX_RECORDS).rows.length > MAX_RECORDS;
}

/** The widest row of known column names, or else a full row of words above the first entries. */
function findHeader(top: Row[]): Row | undefined {
  const named = top.filter(({ cells }) => namesDateAndAmount(cells) && !looksLikeEntry(cells));
  if (named.length > 0) return named.sort((a, b) => b.cells.length - a.cells.length)[0];

  const entries = top.filter(({ cells }) => looksLikeEntry(cells));
  const typical = entries[Math.floor(entries.length / 2)] ?? top.at(-1);
  return top.find(
    ({ line, cells }) =>
      typical &&
      line < typical.line &&
      cells.length >= typical.cells.length &&
      !cells.some((cell) => looksLikeDate(cell) || looksLikeNumber(cell)),
  );
}

/** The slow step of an import, done once: everything after it works on the table. */
export function readTable(bytes: Uint8Array): TableReading {
  const tooLarge = sizeRefusal(bytes.length);
  if (tooLarge) return { refusal: tooLarge };
  if (hasFarTooManyRows(bytes)) return { refusal: TOO_MANY_ROWS };

  const text = decode(bytes);
  if (text === null || OTHER_FORMAT.test(text)) return { refusal: { code: 'notCsv' } };

  const { rows: records, separator } = splitRecords(text, MAX_RECORDS);
  const width = records.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  if (width === 1) return { refusal: { code: 'notCsv' } };
  if (width > MAX_COLUMNS) return { refusal: { code: 'tooManyColumns', limit: MAX_COLUMNS } };

  const named = findHeader(records.slice(0, MAX_TITLE_ROWS));
  const titles = named ? records.slice(0, records.indexOf(named)) : [];
  const rows = named ? records.slice(titles.length + 1) : records;
  if (rows.length === 0) return { refusal: { code: 'empty' } };
  if (rows.length > MAX_ROWS) return { refusal: TOO_MANY_ROWS };

  const header = Array.from({ length: width }, (_, index) => named?.cells[index] ?? '');
  return { table: { titles, header, rows, separator } };
}
