import { ledgerSetup } from '@/dev/seed/people';
import { server } from '@/dev/seed/server';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { addPerson, expect, test } from '../support';

test('a code sets the currency, your own is refused, and linking cancels the others', async ({
  openPhone,
}) => {
  const [inviter, joiner, third] = await Promise.all(
    ['Maya', 'Theo', 'Noor'].map((name) => addPerson(name)),
  );
  const spare = await server.call(joiner, createInviteCall, {
    kind: 'household',
    ...ledgerSetup(),
  });
  const [maya, theo] = [await openPhone(inviter), await openPhone(joiner, { path: '/join' })];

  await theo.field('Invite code').fill(spare.code);
  await expect(theo.text(/^That is your own code/)).toBeVisible();

  await maya.openTab('Together');
  await maya.tap(/^Household currency/);
  await maya.choose(/EUR/);
  await maya.tap('Create code');
  await theo.field('Invite code').fill(await maya.testId('invite-code').textContent());
  for (const phone of [maya, theo]) {
    await expect(phone.testId('balance')).toHaveText('You are all square€0.00');
  }

  await maya.tap('See how it adds up');
  await maya.tap('Unlink from Theo');
  await maya.tap('Unlink');
  await expect(theo.button('Create code')).toBeVisible();
  await expect(server.call(third, redeemInviteCall, { code: spare.code })).rejects.toThrow(
    'Code not found or expired',
  );
});
