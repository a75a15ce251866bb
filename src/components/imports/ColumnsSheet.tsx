import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXTRA_COLUMNS } from '@/domain/csv/ownLayout';
import { COLUMN_ROLES, sampleOf, withRole, type ColumnRole, type Roles } from '@/domain/csv/sheet';
import type { Table } from '@/domain/csv/table';
import { Badge, Button, ListCard, OptionSheet, Row, Sheet } from '../common';
import { columnName, quoteCells } from './columnWords';

const UNUSED = 'unused';
/** Kinds, rates, payers and shares are read only from our own files, which name them. */
const OWN_ROLES: Roles = EXTRA_COLUMNS;

interface ColumnsSheetProps {
  table: Table;
  roles: Roles;
  onChange(roles: Roles): void;
  onClose(): void;
}

export function ColumnsSheet({ table, roles, onChange, onClose }: ColumnsSheetProps) {
  const { t } = useTranslation();
  const [column, setColumn] = useState<number | null>(null);
  const nameOf = (role: ColumnRole | null) =>
    role ? t(`csv.role.${role}`) : t('imports.columns.unused');

  if (column !== null) {
    const title = columnName(table, column);
    const offered = COLUMN_ROLES.filter(
      (role) => !OWN_ROLES.includes(role) || role === title.toLowerCase(),
    );
    return (
      <OptionSheet<ColumnRole | typeof UNUSED>
        title={title}
        options={[null, ...offered].map((role) => ({ value: role ?? UNUSED, title: nameOf(role) }))}
        value={roles[column] ?? UNUSED}
        onChange={(role) => onChange(withRole(roles, column, role === UNUSED ? null : role))}
        onClose={() => setColumn(null)}
      />
    );
  }

  return (
    <Sheet title={t('imports.columns.title')} onClose={onClose}>
      <ListCard>
        {roles.map((role, index) => (
          <Row
            key={index}
            oneLine
            chevron
            title={columnName(table, index)}
            subtitle={quoteCells(sampleOf(table.rows, index).slice(0, 3))}
            value={<Badge label={nameOf(role)} tone={role ? 'accent' : 'neutral'} />}
            onPress={() => setColumn(index)}
          />
        ))}
      </ListCard>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
