import fc from 'fast-check';
import { converterOf, quoteFrom } from '../fx/rates';
import { ACCOUNT_TYPES } from './account';
import { accountFormSchema } from './accountForm';
import { asWorth, growthOf, netOf, snapshotDue, snapshotOf, totalBalance, trendOf } from './worth';

const TABLES = [
  { date: '2027-01-01', base: 'EUR', rates: { USD: '1.10' } },
  { date: '2027-03-01', base: 'EUR', rates: { USD: '1.20' } },
];
const on = (today, tables = TABLES) => ({
  currency: 'USD',
  today,
  convert: converterOf((from, to, day) => quoteFrom(tables, from, to, day)),
});
const account = (type, balance, currency = 'USD', typedRate = null) => ({
  type,
  name: type,
  balance,
  currency,
  typedRate,
});
const snapshot = (id, assets, currency = 'USD') => ({ id, currency, assets, liabilities: 0 });

it('is 1,200 for a bank of 5,000, a card of 800 and a loan of 3,000', () => {
  const accounts = [
    account('bank', 500_000),
    account('creditCard', 80_000),
    account('loan', 300_000),
  ];
  const now = snapshotOf(accounts, on('2027-01-10'));
  expect([now.assets, now.liabilities, netOf(now)]).toEqual([500_000, 380_000, 120_000]);
});

it('equals the sum of the rows for each type, to the cent', () => {
  const anAccount = fc
    .tuple(fc.constantFrom(...ACCOUNT_TYPES), fc.integer(), fc.constantFrom('USD', 'EUR'))
    .map((parts) => account(...parts));
  fc.assert(
    fc.property(fc.array(anAccount), (accounts) => {
      const home = on('2027-01-10');
      const rows = ACCOUNT_TYPES.map((type) =>
        asWorth(
          type,
          totalBalance(
            accounts.filter((each) => each.type === type),
            home,
          ),
        ),
      );
      expect(rows.reduce((a, b) => a + b)).toBe(netOf(snapshotOf(accounts, home)));
    }),
  );
});

describe('the trend', () => {
  it('keeps a snapshot at its month’s rate, and carries it over a month without edits', () => {
    const accounts = [account('bank', 100_000, 'EUR')];
    const january = { id: '2027-01', ...snapshotDue(accounts, [], on('2027-01-10')) };
    const march = on('2027-03-10');
    expect(trendOf([january], snapshotOf(accounts, march), march)).toEqual([
      { month: '2027-01', net: 110_000, change: null },
      { month: '2027-02', net: 110_000, change: 0 },
      { month: '2027-03', net: 120_000, change: 10_000 },
    ]);
  });

  it('converts a snapshot in a former home currency at its own month’s rate', () => {
    const snapshots = [snapshot('2027-02', 100_000, 'EUR'), snapshot('2027-09', 1)];
    const trend = trendOf(snapshots, snapshot('', 120_000), on('2027-03-10'));
    expect(trend.map(({ net }) => net)).toEqual([110_000, 120_000]);
  });

  it('gives growth only from a net worth above zero', () => {
    const growth = (net, change) => growthOf({ month: '2027-01', net, change });
    expect([growth(110, 10), growth(10, 10), growth(-90, 10)]).toEqual([0.1, null, null]);
  });
});

describe('a snapshot', () => {
  const held = [snapshot('2027-02', 5000)];

  it('is due only when the totals differ from the last one', () => {
    expect(snapshotDue([], [], on('2027-03-10'))).toBeNull();
    expect(snapshotDue([account('cash', 5000)], held, on('2027-03-10'))).toBeNull();
    expect(snapshotDue([], held, on('2027-03-10'))).toMatchObject({ assets: 0 });
  });

  it('is not taken by a clock that is behind, or without a rate', () => {
    expect(snapshotDue([account('cash', 1)], held, on('2027-01-10'))).toBeNull();
    expect(snapshotDue([account('cash', 1, 'EUR')], held, on('2027-03-10', []))).toBeNull();
  });

  it('uses a typed rate until one is published', () => {
    const accounts = [account('cash', 10_000, 'EUR', { to: 'USD', rate: '1.5' })];
    expect(snapshotOf(accounts, on('2027-03-10', [])).assets).toBe(15_000);
    expect(snapshotOf(accounts, on('2027-03-10')).assets).toBe(12_000);
  });
});

it('reads a balance of zero or below from the form, and refuses an empty one', () => {
  const parse = (balance, reversed) =>
    accountFormSchema('USD', '.', null).safeParse({
      type: 'bank',
      name: 'Checking',
      balance,
      reversed,
      rate: '',
    });
  expect([parse('7,35', true).data.balance, parse('0', true).data.balance]).toEqual([-735, 0]);
  expect(parse('', false).error.issues).toMatchObject([{ message: 'required' }]);
});
