import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { nameSchema } from '@/domain/values/text';
import { optionalAmountField } from '@/domain/values/typedAmount';
import { useSetLimits } from '../budgets/useSetLimits';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useCurrentLedger } from '../ledger/useLedgers';
import { useLedgerSetup } from '../ledger/useLedgerSetup';
import { useUpgrade } from '../plus/usePlus';
import { useProfile } from '../session/useProfile';
import { useOwnSpace } from '../session/useSession';
import { useManageLedger } from './useManageLedger';

export function useNewLedgerForm() {
  const [manage, setLimits, setupIn] = [useManageLedger(), useSetLimits(), useLedgerSetup()];
  const [space, { choose }, { decimalMark }] = [useOwnSpace(), useCurrentLedger(), useFormat()];
  const [ledgerId] = useState(() => uuid());
  const [currency, setCurrency] = useState(useProfile().homeCurrency);

  const schema = z.object({ name: nameSchema, limit: optionalAmountField(currency, decimalMark) });
  const form = useSchemaForm(schema, { name: '', limit: '' });
  const guard = useLeaveGuard(form.formState.isDirty);

  const create = useAction(
    async ({ name, limit }: z.output<typeof schema>) => {
      await manage({ action: 'create', ledgerId, name, ...setupIn(currency) });
      const ledger = { id: ledgerId, space, monthStartDay: 1 };
      if (limit) await setLimits(ledger, [{ categoryId: null, limit, rollover: false }]);
      choose(ledgerId);
      haptics.success();
      guard.leave();
    },
    { onRefused: useUpgrade().offerIfNeeded },
  );

  return {
    control: form.control,
    currency,
    setCurrency,
    guard,
    create,
    submit: form.handleSubmit((values) => create.run(values)),
  };
}
