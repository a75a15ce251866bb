import type { Row } from './records';
import type { Table } from './table';

/** What a column can hold. Several columns can be notes; of the others, the first counts. */
export const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'fee',
  'balance',
  'currency',
  'category',
  'payee',
  'note',
  'status',
  'kind',
  'rate',
  'payer',
  'share',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** One for each column of the table. Null leaves the column out. */
export type Roles = readonly (ColumnRole | null)[];

export const MONEY_ROLES: readonly ColumnRole[] = ['amount', 'debit', 'credit'];

/** A table whose columns have their roles. */
export interface Sheet extends Table {
  roles: Roles;
}

export const cellOf = ({ roles }: Sheet, row: Row, role: ColumnRole): string =>
  roles.includes(role) ? (row.cells[roles.indexOf(role)] ?? '') : '';

export const columnOf = (sheet: Sheet, role: ColumnRole): string[] =>
  sheet.rows.map((row) => cellOf(sheet, row, role));

const SAMPLE_SIZE = 200;

/** The first filled cells of a column, which is enough to tell what it holds. */
export function sampleOf(rows: readonly Row[], column: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (cell && sample.push(cell) === SAMPLE_SIZE) break;
  }
  return sample;
}

/** True for at least half of the items, of which there must be some. */
export const mostly = <T>(items: readonly T[], test: (item: T) => unknown): boolean =>
  items.length > 0 && items.filter(test).length * 2 >= items.length;

/** Some files put a dash where there is no amount. */
export const isBlank = (cell: string): boolean => /^[$£€ ]*[-–—]*$/.test(cell);

/** Gives a column a role, which any other column then loses, unless it is a note. */
export const withRole = (roles: Roles, column: number, role: ColumnRole | null): Roles =>
  roles.map((held, index) => {
    if (index === column) return role;
    return held === role && role !== 'note' ? null : held;
  });
