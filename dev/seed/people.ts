import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { setUpAccountCall } from '@/domain/account/calls';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { PERSONAL_LEDGER_ID, type Ledger, type LedgerSetup } from '@/domain/ledger/ledger';
import { householdSpace, userSpace, type Space } from '@/domain/records/space';
import { ledger as words } from '@/src/locales/en/ledger';
import { server } from './server';

/** `seatA` is the id of the person in a household's first seat. */
export type SeededLedger = Pick<Ledger, 'id' | 'space' | 'currency'> & { seatA?: string };

export interface Person {
  id: string;
  name: string;
  email: string;
  space: Space;
  personal: SeededLedger;
}

export const ledgerSetup = (
  currency = 'USD',
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): LedgerSetup => ({
  currency,
  timeZone,
  categoryNames: words.starters,
});

interface PersonOptions {
  id?: string;
  currency?: string;
  timeZone?: string;
}

/** An account that has been through onboarding. */
export async function addPerson(
  name: string,
  { id = randomUUID(), currency = 'USD', timeZone }: PersonOptions = {},
): Promise<Person> {
  const email = `${id}@example.com`;
  const space = userSpace(id);
  await getAuth().createUser({ uid: id, email, emailVerified: true });
  await server.call({ id }, setUpAccountCall, {
    displayName: name,
    ...ledgerSetup(currency, timeZone),
  });
  return { id, name, email, space, personal: { id: PERSONAL_LEDGER_ID, space, currency } };
}

/** The inviter takes seat A. */
export async function link(
  inviter: Person,
  joiner: Person,
  setup = ledgerSetup(),
): Promise<SeededLedger> {
  const { code } = await server.call(inviter, createInviteCall, { kind: 'household', ...setup });
  const { targetId: id } = await server.call(joiner, redeemInviteCall, { code });
  return { id, space: householdSpace(id), currency: setup.currency, seatA: inviter.id };
}

export async function addCouple() {
  const [maya, theo] = await Promise.all([addPerson('Maya'), addPerson('Theo')]);
  return { maya, theo, household: await link(maya, theo) };
}
export type SeededCouple = Awaited<ReturnType<typeof addCouple>>;
