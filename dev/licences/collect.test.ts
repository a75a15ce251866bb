import manifest from '@/package.json';
import shown from '@/src/constants/licences.json';
import { collectLicences } from './collect';

it('shows the licences of the packages that ship now (`npm run licences` updates them)', () => {
  const current = collectLicences();
  expect(shown.packages.map(({ name }) => name)).toEqual(current.packages.map(({ name }) => name));
  expect(shown).toEqual(current);
});

it('credits every direct dependency, and has the terms of every package', () => {
  const withTerms = shown.packages.filter(({ text }) => shown.texts[text]).map(({ name }) => name);
  expect(withTerms).toEqual(expect.arrayContaining(Object.keys(manifest.dependencies)));
  expect(withTerms).toHaveLength(shown.packages.length);
});
