import fc from 'fast-check';
import { ledger as words } from '@/src/locales/en/ledger';
import { starterCategories } from '../ledger/starterCategories';
import { firstMatch, inOrder, merchantMatcher, movingRule, savingRule } from './merchantRules';

const categories = [
  ...starterCategories('personal', 'personal', words.starters),
  ...starterCategories('household', 'home', words.starters),
];
const rule = (match, key, order = 0) => ({
  id: match,
  match,
  order,
  categoryId: `personal_${key}`,
  categoryName: words.starters[key],
});
const rules = [rule('uber', 'transport', 1), rule('uber eats', 'dining', 0)];
const changed = (id, changes) =>
  categories.map((each) => (each.id === id ? { ...each, ...changes } : each));
const written = (before, writes) =>
  inOrder([...before.filter(({ id }) => !writes.some((each) => each.id === id)), ...writes]);

it('files a payee by the first rule that matches', () => {
  const categoryOf = merchantMatcher(rules, categories, 'personal');
  expect(categoryOf('UBER  EATS 4411')).toBe('personal_dining');
  expect(categoryOf('Uber trip')).toBe('personal_transport');
  expect(categoryOf('Taxi')).toBeNull();

  const swapped = written(rules, movingRule(rules, rules[0], 0));
  expect(merchantMatcher(swapped, categories, 'personal')('Uber Eats')).toBe('personal_transport');
});

it('takes a rule as plain text, whatever its accents and apostrophes', () => {
  const odd = [rule('zoe’s cafe', 'dining'), rule('a.*(', 'fun')];
  const categoryOf = merchantMatcher(odd, categories, 'personal');
  expect(categoryOf("ZOË'S CAFÉ")).toBe('personal_dining');
  expect(categoryOf('abc(')).toBeNull();
});

it('finds the category by name in another ledger, and tries no later rule without one', () => {
  expect(merchantMatcher(rules, categories, 'home')('Uber Eats')).toBe('home_dining');
  const withBroader = [...rules, rule('u', 'groceries', 2)];
  expect(merchantMatcher(withBroader, categories, 'home')('Uber')).toBeNull();
});

it('follows a category that was deleted or renamed', () => {
  const merged = changed('personal_dining', { mergedInto: 'personal_fun' });
  expect(merchantMatcher(rules, merged, 'personal')('Uber Eats')).toBe('personal_fun');
  const renamed = changed('personal_dining', { name: 'Eating out' });
  expect(merchantMatcher(rules, renamed, 'personal')('Uber Eats')).toBe('personal_dining');
  expect(merchantMatcher(rules, renamed, 'home')('Uber Eats')).toBe('home_dining');
});

it('gives a refund its payee’s category, but not a driver’s pay', () => {
  const categoryOf = merchantMatcher(rules, categories, 'personal');
  expect(categoryOf('Uber', 'refund')).toBe('personal_transport');
  expect(categoryOf('Uber', 'income')).toBeNull();
});

it('places new rules so that none hides another, in whatever order they are made', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[ab]{1,4}$/)), (texts) => {
      const list = texts.reduce(
        (all, text) => written(all, savingRule(all, rule(text, 'fun'))),
        [],
      );
      expect(texts.map((text) => firstMatch(list, text).match)).toEqual(texts);
    }),
  );
});

it('leaves an edited rule in its place', () => {
  expect(savingRule(rules, rule('uber', 'fun'))).toEqual([rule('uber', 'fun', 1)]);
});
