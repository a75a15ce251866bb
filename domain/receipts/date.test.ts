import { findDate } from './date';

test.each([
  '2026-03-14',
  '14/03/2026',
  '3/14/26 7:05 PM',
  '14.03.26',
  '14. 3. 2026',
  '14-Mar-26',
  '14 März 2026',
  '14 de marzo de 2026',
  'March 14th, 2026',
  "Chk 1 Mar14'26 12:40",
  'SATMARCH14.2026',
  'Date:14/03/202618:22',
  '14/O3/2O26',
  '09:48 14,03.2026',
  'Date 20260314',
  '2026年3月14日',
  '2026년 3월 14일',
  '令和8年3月14日',
  '14/03/2569',
])('reads %s', (text) => expect(findDate([text], 'dmy')).toBe('2026-03-14'));

test.each(['Tel 01.12.10.11.12', '03-11-12-4567', '31/02/2026', '2 Mars 12.50', 'Ref 20260314'])(
  'finds no date in %s',
  (text) => expect(findDate([text], 'dmy')).toBeNull(),
);

test('passes over return dates and item codes', () => {
  const rows = ['Return by 13/04/2026', 'Hinge 10-12-24', '14/03/26 18:22'];
  expect(findDate(rows, 'dmy')).toBe('2026-03-14');
});

test('takes the other order when the usual one is still to come', () => {
  expect(findDate(['03/04/2026'], 'dmy', '2026-03-05')).toBe('2026-03-04');
  expect(findDate(['03/04/2026'], 'dmy', '2026-04-02')).toBe('2026-04-03');
});

test('takes the other order when the usual one is many years ago', () => {
  expect(findDate(['26/03/14'], 'dmy', '2026-03-20')).toBe('2026-03-14');
  expect(findDate(['14/03/19'], 'dmy', '2026-03-20')).toBe('2019-03-14');
});

test('never gives a day to come', () => {
  expect(findDate(['14/03/28', '14 Mar 2028'], 'dmy', '2026-03-20')).toBeNull();
});
