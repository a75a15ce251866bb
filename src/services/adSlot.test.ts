import { ownAds } from './adSlot';

const adsOver6Days = (paid) =>
  [1, 2, 3, 4, 5, 6].map((day) => ownAds.adFor({ paid, today: `2027-01-0${day}` }));

it('pitches each part of Plus in turn, and nothing to a paid account', () => {
  expect(adsOver6Days(false)).toEqual(['trips', 'goals', 'widgets', 'themes', 'csv', 'subLedgers']);
  expect(adsOver6Days(true)).toEqual(Array(6).fill(null));
});
