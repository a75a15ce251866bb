import { accountExistsCall } from '@/domain/account/calls';
import { openCallable } from '../platform/callable';
import type { SignInContext } from '../signIn/codes';
import { findUser } from '../signIn/users';
import { deleteAccount } from './deleteAccount';
import { finishDeletions } from './finishDeletions';
import { serverHoldings } from './serverHoldings';
import { setUpAccount } from './setUpAccount';

export const accountFunctions = (context: SignInContext) => ({
  setUpAccount: setUpAccount(context),
  serverHoldings,
  deleteAccount: deleteAccount(context),
  finishDeletions: finishDeletions(context),
  accountExists: openCallable(
    accountExistsCall,
    async ({ userId }) => !!(await findUser({ uid: userId })),
  ),
});
