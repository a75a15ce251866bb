import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspectTrips } from './trips';

const folder = mkdtempSync(path.join(tmpdir(), 'trips-'));
afterAll(() => rmSync(folder, { recursive: true }));

const line = (expense = {}, currency = 'USD') =>
  JSON.stringify({
    currency,
    members: ['A', 'B'],
    expenses: [{ payer: 'A', amount: '19.00', participants: ['A', 'B'], ...expense }],
  });

async function inspect(text: string) {
  const printed = [];
  const file = path.join(folder, 'trips.jsonl');
  writeFileSync(file, text);
  const log = jest.spyOn(console, 'log').mockImplementation((output) => printed.push(output));
  await inspectTrips([file]).finally(() => log.mockRestore());
  return printed;
}

it('settles each line in its own currency, from a file saved on Windows', async () => {
  expect(await inspect(`\ufeff${line()}\r\n\r\n${line({ amount: '4800' }, 'JPY')}\r\n`)).toEqual([
    '{"nets":{"A":"9.50","B":"-9.50"},"transfers":[{"from":"B","to":"A","amount":"9.50"}]}',
    '{"nets":{"A":"2400","B":"-2400"},"transfers":[{"from":"B","to":"A","amount":"2400"}]}',
  ]);
});

it.each([
  [line({ payer: 'Z' }), '"Z" is not among the members'],
  [line({ amount: '1.005' }), 'Too many decimals for USD'],
  [line({ amount: 'ten' }), 'Expected an amount'],
  [line({ participants: ['A', 'A'] }), 'A name is listed twice'],
  ['{', 'It is not JSON'],
])('names what is wrong with %s', async (bad, reason) => {
  await expect(inspect(`${line()}\n${bad}`)).rejects.toThrow(
    new RegExp(`^Line 2 .*${reason}`, 's'),
  );
});
