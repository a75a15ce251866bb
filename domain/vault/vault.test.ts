import fc from 'fast-check';
import { giftFields } from '@/dev/seed/gifts';
import { sumOf } from '../values/money';
import { giftFormSchema, type GiftNote } from './giftNote';
import { byRecipient } from './recipients';

const grouped = (sketches: object[]) =>
  byRecipient(
    sketches.map(
      (sketch, index) => ({ ...giftFields(sketch), id: `${index}`, createdAt: index }) as GiftNote,
    ),
    ({ recipient }) => recipient,
  );

it('adds up what was bought and what is planned for a person, however their name was typed', () => {
  expect(
    grouped([
      { recipient: 'zoe', price: 2000, bought: true },
      { recipient: 'Zoë', price: 1550, bought: true },
      { recipient: 'Zoë', price: 4800, currency: 'JPY', bought: true },
      { recipient: 'Zoë', price: 900 },
      { recipient: 'Zoë', currency: 'EUR' },
    ]),
  ).toMatchObject([
    {
      name: 'Zoë',
      spent: [
        { currency: 'JPY', amount: 4800 },
        { currency: 'USD', amount: 3550 },
      ],
      planned: [{ currency: 'USD', amount: 900 }],
    },
  ]);
});

it('puts the next gift to buy first, and what is bought last', () => {
  const groups = grouped([
    { idea: 'bought', bought: true, date: '2027-01-01' },
    { idea: 'June', date: '2027-06-01' },
    { idea: 'undated' },
    { idea: 'March', date: '2027-03-01', recipient: 'Theo' },
  ]);
  expect(groups.map(({ notes }) => notes.map(({ idea }) => idea))).toEqual([
    ['March'],
    ['June', 'undated', 'bought'],
  ]);
});

it('counts every price once', () => {
  const gift = fc.record({
    recipient: fc.constantFrom('Mum', 'mum', 'Theo'),
    price: fc.option(fc.integer({ min: 1 })),
    bought: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(gift), (gifts) => {
      const totals = grouped(gifts).flatMap(({ spent, planned }) => [...spent, ...planned]);
      expect(sumOf(totals, ({ amount }) => amount)).toBe(sumOf(gifts, ({ price }) => price ?? 0));
    }),
  );
});

it('reads 7,35 as a price of 7.35, and needs a gift and someone to give it to', () => {
  const typed = {
    recipient: ' Mum ',
    idea: 'Tea',
    price: '7,35',
    details: '',
    date: null,
    bought: false,
  };
  const schema = giftFormSchema('USD', '.');
  expect(schema.parse(typed)).toMatchObject({ recipient: 'Mum', price: 735 });
  expect(schema.parse({ ...typed, price: '0' }).price).toBeNull();
  expect(schema.safeParse({ ...typed, recipient: ' ', idea: '' }).error.issues).toHaveLength(2);
});
