import type { Demo } from '..';
import { addMerchantRules, addTemplates } from '../../seed/capture';

export async function add({ maya, theo, household }: Demo) {
  for (const person of [maya, theo]) {
    await addTemplates(person, person.personal, [
      ['Coffee', 'dining', '4.75', 'Little Owl Coffee'],
      ['Metro', 'transport', '24', 'Metro top-up'],
      ['Lunch', 'dining'],
    ]);
    await addTemplates(person, household, [
      ['Big shop', 'groceries', '', 'Corner Market'],
      ['Bread', 'groceries', '6.50'],
      ['Date night', 'dining'],
    ]);
    await addMerchantRules(person, {
      'night market': 'dining',
      market: 'groceries',
      metro: 'transport',
      pharmacy: 'health',
    });
  }
}
