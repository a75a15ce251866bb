import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { fold } from '@/domain/values/text';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { giftFormSchema, type GiftNote } from '@/domain/vault/giftNote';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useCurrentCouple } from '../household/useCouple';
import { useProfile } from '../session/useProfile';
import { useGiftActions, useGifts } from './useGifts';

/** Edits a gift or, given none, adds one. */
export function useGiftForm(note: GiftNote | undefined) {
  const [{ recipients, nameOf }, actions] = [useGifts(), useGiftActions()];
  const [couple, { homeCurrency }, { decimalMark }] = [
    useCurrentCouple(),
    useProfile(),
    useFormat(),
  ];
  const [id] = useState(() => note?.id ?? uuid());
  const savedCurrency = note?.currency ?? homeCurrency;
  const [currency, setCurrency] = useState(savedCurrency);

  const form = useSchemaForm(giftFormSchema(currency, decimalMark), {
    recipient: note ? nameOf(note) : '',
    idea: note?.idea ?? '',
    price: toTypedAmount(note?.price ?? null, savedCurrency, decimalMark),
    date: note?.date ?? null,
    details: note?.details ?? '',
    bought: note?.bought ?? false,
  });
  const guard = useLeaveGuard(form.formState.isDirty || currency !== savedCurrency);
  const finish = useAction((work: () => Promise<void>) => work().then(() => guard.leave()));

  function householdOf(name: string): string | null {
    if (note?.partnerIn && name === nameOf(note)) return note.partnerIn;
    return couple && fold(name) === fold(couple.partner.name) ? couple.household.id : null;
  }

  return {
    ...{ form, guard, currency, setCurrency },
    knownNames: [...new Set([couple?.partner ?? [], recipients].flat().map(({ name }) => name))],
    refusal: finish.refusal,
    remove: () => note && finish.run(() => actions.remove(note)),
    submit: form.handleSubmit((typed) => {
      const partnerIn = householdOf(typed.recipient);
      const recipient = partnerIn ? '' : typed.recipient;
      const wishedIn = typed.idea === note?.idea ? note.wishedIn : null;
      finish.run(() => actions.save(id, { ...typed, currency, recipient, partnerIn, wishedIn }));
    }, haptics.warning),
  };
}
