import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { assembleRules } from './assemble';
import { conditionsFor } from './shapes';

it('has firestore.rules up to date (run `npm run rules`)', () => {
  expect(readFileSync('firestore.rules', 'utf8')).toBe(assembleRules());
});

it('refuses a field that rules could not bound', () => {
  expect(() => conditionsFor(z.object({ text: z.string() }))).toThrow('maximum length');
  expect(() => conditionsFor(z.object({ list: z.array(z.int()) }))).toThrow('bounded list');
});
