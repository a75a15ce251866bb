import { entryFields } from '@/dev/seed/entryFields';
import { openImport } from '@/dev/seed/imports';
import { grantPlus } from '@/dev/seed/plus';
import { changeRecord } from '@/dev/seed/records';
import { rowIdOf } from '@/domain/imports/record';
import { addWorld, canWrite, checkAccess, OWNER } from './support';

checkAccess(
  'users/imports',
  ({ owner }) => ({
    space: owner.space,
    id: 'file',
    fields: { status: 'open', ledgerId: 'personal' },
  }),
  { read: OWNER },
);

it.each(['personal', 'household'])(
  'admits only the announced rows of a %s import',
  async (kind) => {
    const { owner, partner, household } = await addWorld();
    const [ledger, another] =
      kind === 'personal' ? [owner.personal, household] : [household, owner.personal];
    await grantPlus(owner);
    const importId = await openImport(owner, ledger, { count: 3 });
    const write = (id: string, { author = owner, to = ledger } = {}) =>
      canWrite(author, {
        space: to.space,
        collection: 'entries',
        id,
        fields: entryFields(author, to, {
          cost: '3.20',
          currency: 'EUR',
          rateSource: 'table',
          rateDate: '2027-01-30',
          importId,
        }),
      });
    const [first, second, last, beyond] = [0, 1, 2, 3].map((index) => rowIdOf(importId, index));
    const after = (changes) => changeRecord(owner.space, 'imports', importId, changes);

    expect([await write(first), await write(last)]).toEqual([true, true]);
    const refused = {
      beyondTheCount: await write(beyond),
      betweenTwoRows: await write(`${first}0`),
      unnumbered: await write('0'),
      anotherLedger: await write(second, { to: another }),
      byThePartner: await write(second, { author: partner, to: household }),
      expired: await after({ expiresAt: 1 }).then(() => write(second)),
      closed: await after({ expiresAt: 2 ** 50, status: 'closed' }).then(() => write(second)),
    };
    expect(Object.keys(refused).filter((attempt) => refused[attempt])).toEqual([]);
    expect(await write(first)).toBe(true);
  },
);
