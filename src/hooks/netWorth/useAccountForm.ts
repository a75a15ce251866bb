import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Account, AccountFields, AccountType } from '@/domain/netWorth/account';
import { accountFormSchema } from '@/domain/netWorth/accountForm';
import { convertBalance, snapshotDue } from '@/domain/netWorth/worth';
import { monthOf } from '@/domain/values/day';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useOwnSpace, useSync } from '../session/useSession';
import { useAccounts } from './useAccounts';

export function useAccountForm(account: Account | undefined, type: AccountType) {
  const { t } = useTranslation();
  const [sync, space, { decimalMark }, { home }] = [
    useSync(),
    useOwnSpace(),
    useFormat(),
    useAccounts(),
  ];
  const [id] = useState(() => account?.id ?? uuid());
  const savedCurrency = account?.currency ?? home.currency;
  const [currency, setCurrency] = useState(savedCurrency);
  const quote = home.convert(0, currency, home.currency, home.today);

  const form = useSchemaForm(
    accountFormSchema(currency, decimalMark, quote ? null : home.currency),
    {
      type: account?.type ?? type,
      name: account?.name ?? '',
      balance: toTypedAmount(account?.balance ?? null, savedCurrency, decimalMark),
      reversed: !!account && account.balance < 0,
      rate:
        account?.typedRate?.to === home.currency
          ? account.typedRate.rate.replace('.', decimalMark)
          : '',
    },
  );
  const guard = useLeaveGuard(form.formState.isDirty || currency !== savedCurrency);

  /** Stores the account, or with null deletes it, together with the month's snapshot. */
  async function put(fields: AccountFields | null) {
    const others = (await sync.read(space, 'accounts')).filter((each) => each.id !== id);
    const snapshots = await sync.read(space, 'snapshots');
    const snapshot = snapshotDue(fields ? [...others, fields] : others, snapshots, home);
    await sync.commit([
      fields ? saving(space, 'accounts', id, fields) : deleting(space, 'accounts', id),
      ...(snapshot ? [saving(space, 'snapshots', monthOf(home.today), snapshot)] : []),
    ]);
  }

  const save = useAction(async (fields: AccountFields | null) => {
    await put(fields);
    guard.leave();
    if (account && !fields) feedback.undoable(t('netWorth.deleted'), () => put(account));
    else haptics.success();
  });

  return {
    ...{ form, currency, setCurrency, quote, guard },
    homeCurrency: home.currency,
    refusal: save.refusal,
    remove: () => save.run(null),
    submit: form.handleSubmit((fields) => {
      if (convertBalance(fields, home)) save.run(fields);
      else form.setError('balance', { message: 'amountTooLarge' });
    }, haptics.warning),
  };
}
