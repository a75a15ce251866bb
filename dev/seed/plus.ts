import { ONLY } from '@/domain/records/envelope';
import type { Person } from './people';
import { changeRecord } from './records';

export const grantPlus = (person: Person) =>
  changeRecord(person.space, 'standing', ONLY, { plusLifetime: true });
