import { ONLY } from '@/domain/records/envelope';
import type { Demo } from '..';
import { addRecords } from '../../seed/records';

export async function add({ maya, theo, today }: Demo) {
  await addRecords(maya, maya.space, 'streak', [{ id: ONLY, days: 12, lastLogDate: today }]);
  await addRecords(theo, theo.space, 'streak', [{ id: ONLY, days: 4, lastLogDate: today }]);
}
