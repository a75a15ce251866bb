import { entryFields } from '@/dev/seed/entryFields';
import { fixFrom, withFix } from './fix';
import { fixFormSchema } from './fixForm';

const HOME = { id: 'home', space: 'households/home', currency: 'USD', seatA: 'maya' } as const;
const entryOf = (fields = {}): any =>
  entryFields({ id: 'maya' }, HOME, { cost: '45', date: '2027-01-31', payee: 'Market', ...fields });
const IN_YEN = {
  amount: -15_000,
  currency: 'JPY',
  amountHome: -10_050,
  fxRate: '0.0067',
  rateDate: '2027-01-31',
  rateSource: 'table',
};

const suggest = (entry, changes) =>
  fixFormSchema(entry, '.').safeParse({
    payee: entry.payee,
    date: entry.date,
    categoryId: entry.categoryId,
    sharing: { paidBy: entry.paidBy, split: entry.split },
    amount: '45',
    message: '',
    ...changes,
  });

it('takes in only what was suggested, and keeps the author’s later edits', () => {
  const { data } = suggest(entryOf(), { amount: '54,00' });
  const since = entryOf({ payee: 'Corner Market', note: 'Mangoes' });
  expect(withFix(since, data, 'USD')).toEqual({ ...since, amount: -5400, amountHome: -5400 });
});

it('converts a foreign amount at the entry’s rate, and asks for a new day’s', () => {
  const entry = entryOf(IN_YEN);
  const fixed = (changes) => withFix(entry, suggest(entry, changes).data, 'USD');
  expect(fixed({ amount: '20000' })).toMatchObject({ amountHome: -13_400, rateSource: 'table' });
  expect(fixed({ amount: '15000', date: '2027-01-02' })).toMatchObject({ rateSource: 'pending' });
});

it('no longer applies once the currency or an exact share has moved on', () => {
  const { data } = suggest(entryOf(), { amount: '20' });
  expect(withFix(entryOf(IN_YEN), data, 'USD')).toBeNull();
  expect(withFix(entryOf({ split: { mode: 'exact', shareA: 3000 } }), data, 'USD')).toBeNull();
});

it('refuses a suggestion of nothing, and one below an exact share', () => {
  const exact = entryOf({ split: { mode: 'exact', shareA: 3000 } });
  expect(suggest(exact, {}).data).toBeNull();
  expect(suggest(exact, { amount: '20' }).error.issues).toMatchObject([
    { message: 'shareTooLarge' },
  ]);
});

it('opens again when a declined suggestion is replaced', () => {
  const asking = (version): any => ({ suggestion: {}, answer: null, editIds: [version] });
  const no: any = { suggestion: null, answer: { to: 'v1', accepted: false }, editIds: ['a'] };
  expect(fixFrom([no, asking('v1')]).status).toBe('declined');
  expect(fixFrom([no, asking('v2')]).status).toBe('open');
  expect(fixFrom([no])).toBeNull();
});
