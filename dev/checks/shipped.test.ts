import { toolingAmong, undeclaredAmong } from './shipped';

it('finds our tooling in a bundle, and leaves a package’s own folders alone', () => {
  const tooling = ['dev/standIns/billing.ts', 'test/csv/read.ts', 'bench/run.ts', 'src/a.test.tsx'];
  const shipped = ['src/device.ts', 'node_modules/zod/dev/a.test.js'];
  expect(toolingAmong([...shipped, ...tooling].map((file) => `/${file}`))).toEqual(tooling);
});

it('finds the packages that the functions import without declaring', () => {
  const imports = ['node:crypto', 'path', 'date-fns/addDays', '@date-fns/tz/date', 'uuid', 'uuid'];
  expect(undeclaredAmong(imports, { 'date-fns': '4' })).toEqual(['@date-fns/tz', 'uuid']);
});
