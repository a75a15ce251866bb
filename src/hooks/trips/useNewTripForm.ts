import { useRouter } from 'expo-router';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { toRefusal, type Refusal } from '@/domain/server/refusal';
import { firstPlaces } from '@/domain/trips/roster';
import { nameSchema } from '@/domain/values/text';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useProfile } from '../session/useProfile';
import { useUserId } from '../session/useSession';
import { useChangeTrip } from './useChangeTrip';
import { useTripArrival } from './useTrips';

function useGuestList() {
  const organiser = { userId: useUserId(), name: useProfile().displayName };
  const [names, setNames] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  return {
    names,
    typed,
    refusal,
    type(text: string) {
      setTyped(text);
      setRefusal(null);
    },
    remove: (name: string) => setNames(names.filter((other) => other !== name)),
    /** Gives the list with the typed name added, or null when that name is refused. */
    addTyped(): string[] | null {
      const next = typed.trim() ? [...names, typed.trim()] : names;
      try {
        firstPlaces(organiser, next);
      } catch (error) {
        setRefusal(toRefusal(error));
        return null;
      }
      setNames(next);
      setTyped('');
      return next;
    },
  };
}

export function useNewTripForm() {
  const [router, tripArrival, guests] = [useRouter(), useTripArrival(), useGuestList()];
  const [tripId] = useState(() => uuid());
  const [currency, setCurrency] = useState(useProfile().homeCurrency);
  const form = useSchemaForm(z.object({ name: nameSchema }), { name: '' });

  const guard = useLeaveGuard(form.formState.isDirty || guests.names.length > 0 || !!guests.typed);
  const create = useChangeTrip(tripId, async () => {
    await tripArrival(tripId);
    guard.leave(() => router.replace(`/trips/${tripId}`));
  });
  const submit = form.handleSubmit(({ name }) => {
    const names = guests.addTyped();
    if (names) create.run({ action: 'create', name, currency, guests: names });
  });

  return { form, currency, setCurrency, guests, guard, create, submit };
}
