import type { Seat } from '@/domain/household/split';
import type { Space } from '@/domain/records/space';
import { addMonths, dayInMonth, monthOf } from '@/domain/values/day';
import type { Demo } from '..';
import type { Person } from '../../seed/people';
import { goalFields } from '../../seed/planning';
import { addRecords } from '../../seed/records';

export async function add({ maya, theo, household, today, months }: Demo) {
  const inMonths = (count: number) => dayInMonth(addMonths(monthOf(today), count), 31);
  const saveMonthly = (
    saver: Person,
    space: Space,
    goalId: string,
    amount: number,
    seat: Seat | null,
  ) =>
    addRecords(
      saver,
      space,
      'contributions',
      months.map((month) => ({ goalId, amount, seat, date: `${month}-01`, note: '' })),
    );

  await addRecords(maya, household.space, 'goals', [
    { id: 'sofa', ...goalFields({ dueDate: inMonths(3) }) },
  ]);
  await addRecords(theo, household.space, 'goals', [
    {
      id: 'lisbon',
      ...goalFields({
        name: 'A week in Lisbon',
        icon: 'airplane',
        hue: 'teal',
        target: 360_000,
        dueDate: inMonths(8),
      }),
    },
  ]);
  await addRecords(maya, maya.space, 'goals', [
    {
      id: 'fund',
      ...goalFields({ name: 'Rainy-day fund', icon: 'umbrella', hue: 'green', target: 500_000 }),
    },
  ]);

  await saveMonthly(maya, household.space, 'sofa', 11_000, 'a');
  await saveMonthly(theo, household.space, 'sofa', 7000, 'b');
  await saveMonthly(maya, household.space, 'lisbon', 7500, 'a');
  await saveMonthly(theo, household.space, 'lisbon', 9000, 'b');
  await saveMonthly(maya, maya.space, 'fund', 40_000, null);
}
