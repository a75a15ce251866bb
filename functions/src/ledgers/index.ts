import { manageLedgerCall } from '@/domain/ledger/calls';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { takeSteps } from '../platform/steps';
import { changeCurrency } from './changeCurrency';
import { deleteLedger } from './deleteLedger';
import { createSubLedger, setArchived } from './subLedgers';

export const ledgerFunctions = (clock: Clock) => ({
  manageLedger: callable(manageLedgerCall, async (input, userId) => {
    const { action, ledgerId } = input;
    const by = { ownerId: userId, now: clock.now() };
    if (action === 'delete') {
      return { done: await takeSteps(deleteLedger(userId, ledgerId, by.now), clock) };
    }

    if (action === 'create') await createSubLedger(ledgerId, input, by);
    else if (action === 'changeCurrency') await changeCurrency(ledgerId, input.currency, by);
    else await setArchived(ledgerId, action === 'archive', by);
    return { done: true };
  }),
});
