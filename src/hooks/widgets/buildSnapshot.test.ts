import { frameOn, snapshotSchema } from '@/domain/widgets/snapshot';
import { sampleSnapshot } from '@/test/widgets/sampleSnapshot';

const shownOn = (day, options = {}) => frameOn(sampleSnapshot(options), day).medium.content;

it('turns 480 of 500 into 0 of 500 on the 1st, from the same snapshot', () => {
  expect(shownOn('2027-01-31')).toMatchObject({
    period: 'Spent in January',
    spent: '$480.00',
    left: '$20.00 left',
    budget: 'Budget $500',
    used: 0.96,
    categories: [
      { name: 'Groceries', spent: '$350.00', share: 1 },
      { name: 'Dining', spent: '$130.00' },
    ],
  });
  expect(shownOn('2027-02-01')).toMatchObject({
    period: 'Spent in February',
    spent: '$0.00',
    left: '$500.00 left',
    used: 0,
    categories: [],
  });
});

it('turns a payday month on payday, and carries a rollover', () => {
  const payday = { monthStartDay: 25 };
  expect(shownOn('2027-02-24', payday)).toMatchObject({
    period: 'Spent Jan 25 – Feb 24',
    spent: '$350.00',
  });
  expect(shownOn('2027-02-25', payday).spent).toBe('$0.00');
  expect(shownOn('2027-02-01', { rollover: true }).left).toBe('$520.00 left');
});

it('ends the streak after a missed day, whenever the snapshot was made', () => {
  for (const today of ['2027-01-29', '2027-01-30', '2027-01-31']) {
    const streakOn = (day) => shownOn(day, { today, monthStartDay: 25 }).streak;
    expect(['2027-01-31', '2027-02-01'].map(streakOn)).toEqual(['12', '0']);
  }
});

it('shows today on a clock set back, and no figures once it has run out', () => {
  expect(shownOn('2027-01-29').spent).toBe('$480.00');
  expect(shownOn('2027-04-30').period).toBe('Spent in April');
  expect(shownOn('2027-05-01')).toEqual({ title: 'Twopurse', hint: 'Open the app to catch up.' });
});

it('says when the budget is overspent or missing', () => {
  expect(shownOn('2027-01-30', { limit: 400_00 })).toMatchObject({ left: '$80.00 over', used: 1 });
  expect(shownOn('2027-01-30', { limit: null }).left).toBe('No budget set');
});

it('holds no amount, proportion or sign of overspending when masked', () => {
  const masked = sampleSnapshot({ masked: true });
  expect(masked[0].small.content).toMatchObject({
    spent: '•••',
    left: 'Remaining •••',
    streak: '12',
  });
  expect(JSON.stringify(masked)).not.toMatch(/\$|480|500|350|130|used|share/);
  expect(sampleSnapshot({ masked: true, limit: 1_00 })).toEqual(masked);
});

it('gives a free account figures for the small size only', () => {
  const free = sampleSnapshot({ plus: false });
  expect(free[0]).toMatchObject({
    small: { route: 'entry?ledger=personal', content: { spent: '$480.00' } },
    medium: { route: 'upgrade?feature=widgets' },
    large: { route: 'upgrade?feature=widgets' },
  });
  expect(JSON.stringify(free)).not.toContain('Groceries');
});

it('survives storage, and holds no null for iOS to refuse', () => {
  const snapshot = sampleSnapshot({ limit: null });
  expect(JSON.stringify(snapshot)).not.toContain('null');
  expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toStrictEqual(snapshot);
});
