import { onDayOfMonth } from '@/domain/recurring/schedule';
import { addDays, addMonths, dayInMonth, monthOf } from '@/domain/values/day';
import type { Demo } from '..';
import { addRules } from '../../seed/planning';

export async function add({ maya, theo, household, today }: Demo) {
  const tomorrow = addDays(today, 1);
  const monthly = (payee: string, cost: string, category: string, day: number) => ({
    payee,
    cost,
    category,
    nextDate: onDayOfMonth(tomorrow, day, tomorrow),
  });
  const split = { mode: 'percent', shareA: 6000 } as const;

  await addRules(maya, household, [
    { ...monthly('Linden Street Rent', '1450', 'rent', 1), split },
    {
      payee: 'Renters’ insurance',
      cost: '186',
      interval: 'yearly',
      nextDate: dayInMonth(addMonths(monthOf(today), 3), 15),
      split,
    },
  ]);
  await addRules(theo, household, [{ ...monthly('Fiber Home', '56', 'utilities', 12), split }]);
  for (const [person, employer, salary] of [
    [maya, 'Brightline Studio', '4800'],
    [theo, 'Harbor School', '3200'],
  ] as const) {
    await addRules(person, person.personal, [
      { ...monthly(employer, salary, 'salary', 1), kind: 'income' },
      monthly('Riverside Gym', '45', 'health', 3),
      monthly('Pocket Mobile', '28', 'bills', 7),
      { ...monthly('Reel Streaming', '11.99', 'fun', 20), active: false },
    ]);
  }
}
