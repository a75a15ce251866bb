import { t } from 'i18next';
import { MONEY_ROLES, sampleOf, type Roles } from '@/domain/csv/sheet';
import type { Table } from '@/domain/csv/table';

const LONGEST_QUOTE = 120;

/** Some cells on one line. A cell can be as long as its file. */
export const quoteCells = (cells: readonly string[]): string =>
  cells.filter(Boolean).join(' · ').slice(0, LONGEST_QUOTE).replace(/\s+/g, ' ');

export const columnName = ({ header }: Table, column: number): string =>
  quoteCells([header[column] ?? '']) || t('imports.columns.unnamed', { number: column + 1 });

/** Where the date and the money are taken from, a line each. */
export const columnSummary = (table: Table, roles: Roles): string =>
  roles
    .flatMap((role, column) =>
      role && (role === 'date' || MONEY_ROLES.includes(role))
        ? t('imports.columns.holds', {
            role: t(`csv.role.${role}`),
            column: columnName(table, column),
            sample: quoteCells(sampleOf(table.rows, column).slice(0, 1)) || '–',
          })
        : [],
    )
    .join('\n') || t('imports.columns.none');
