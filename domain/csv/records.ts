import Papa from 'papaparse';
import { groupBy } from '../values/lists';
import { looksLikeDate } from './dateCell';
import { looksLikeNumber } from './numberCell';

export interface Row {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_000;
const SEPARATOR_LINE = /^"?sep=([,;\t|:~])"?[,;\t]*(?=\n)/i;
const KEPT_AS_TEXT = /^="(.*)"$/;

export const looksLikeEntry = (cells: readonly string[]): boolean => {
  const date = cells.findIndex(looksLikeDate);
  return date >= 0 && cells.some((cell, index) => index !== date && looksLikeNumber(cell));
};

/** Drops spaces before an opening quote, which would otherwise be read as part of the text. */
function withQuotesFirst(text: string, separator: string): string {
  const quoted = `(^|[${separator}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${separator}]|$))`;
  return text.includes(' "') ? text.replace(new RegExp(quoted, 'gm'), '$1$2') : text;
}

/** The one that sets dates and amounts apart in most rows, then gives most rows one width. */
function guessSeparator(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(withQuotesFirst(sample, delimiter), {
      delimiter,
      newline: '\n',
      preview: 100,
    });
    const split = data.filter((cells) => cells.length > 1);
    const byWidth = [...groupBy(split, (cells) => cells.length).values()];
    const even = Math.max(0, ...byWidth.map((rows) => rows.length));
    return { delimiter, entries: split.filter(looksLikeEntry).length, even };
  });
  return trials.sort((a, b) => b.entries - a.entries || b.even - a.even)[0]?.delimiter ?? ',';
}

function tidy(written: string[]): string[] {
  const cells = written.map((cell) => cell.trim().replace(KEPT_AS_TEXT, '$1'));
  while (cells.at(-1) === '') cells.pop();
  return cells;
}

/** The rows that hold anything. Reading stops once there are more than `limit`. */
export function splitRecords(written: string, limit: number): { rows: Row[]; separator: string } {
  const lines = written.replace(/\r\n?/g, '\n');
  const separator = SEPARATOR_LINE.exec(lines)?.[1] ?? guessSeparator(lines);
  const text = withQuotesFirst(lines.replace(SEPARATOR_LINE, ''), separator);
  const format = { delimiter: separator, newline: '\n' } as const;
  const rows: Row[] = [];
  const add = (line: number, record: string[] = []) => {
    const cells = tidy(record);
    if (cells.length > 0) rows.push({ line, cells });
  };

  let line = 1;
  let start = 0;
  Papa.parse<string[]>(text, {
    ...format,
    step: ({ data, errors, meta }, parser) => {
      const spanned = text.slice(start, meta.cursor).split('\n');
      if (errors.length === 0) add(line, data);
      // A stray quote would swallow the rows below it, so each of its lines is read alone.
      else {
        for (const [offset, alone] of spanned.entries()) {
          if (rows.length <= limit) add(line + offset, Papa.parse<string[]>(alone, format).data[0]);
        }
      }
      line += spanned.length - 1;
      start = meta.cursor;
      if (rows.length > limit) parser.abort();
    },
  });
  return { rows, separator };
}
