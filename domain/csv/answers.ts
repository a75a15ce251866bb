import { DATE_ORDERS } from '../reading/dates';
import { readDateCell } from './dateCell';
import type { Choices, Preview } from './preview';
import type { Question } from './problems';

/** The choice that answers "no" to a question, or null when no single choice does. */
export function otherReading(question: Question, preview: Preview): Choices | null {
  switch (question.code) {
    case 'signsAsWritten':
    case 'signsFlipped':
      return { flipSigns: !preview.flipSigns };
    case 'fee':
      return { roles: preview.roles.map((role) => (role === 'fee' ? null : role)) };
    case 'dateOrder': {
      const readings = readDateCell(question.value);
      return { dateOrder: DATE_ORDERS.find((order) => readings?.[order] === question.otherDay) };
    }
    case 'decimalMark':
      return { decimalMark: preview.decimalMark === '.' ? ',' : '.' };
    case 'whoAmI':
      return { me: preview.people.find((name) => name !== question.name) ?? null };
    default:
      return null;
  }
}
