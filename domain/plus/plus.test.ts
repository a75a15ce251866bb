import { yearlySaving } from './plans';
import { themeInUse } from './themes';

it.each([
  [3.99, 29.99, 0.37],
  [500, 3000, 0.5],
  [1, 13, 0],
  [null, 29.99, 0],
])('%s a month against %s a year saves %s', (month, year, saving) => {
  const offer = (plan, price) => ({ plan, price, displayPrice: '' });
  expect(yearlySaving([offer('monthly', month), offer('yearly', year)])).toBe(saving);
});

it('uses the default theme without Plus, or for a theme from a newer version', () => {
  expect(themeInUse('forest', true)).toBe('forest');
  expect(themeInUse('forest', false)).toBe('default');
  expect(themeInUse('aurora', true)).toBe('default');
});
