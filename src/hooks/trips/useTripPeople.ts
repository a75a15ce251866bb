import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hue } from '@/domain/ledger/category';
import { ROOT } from '@/domain/records/space';
import { isPresent, placeOfUser, type Trip, type TripPlace } from '@/domain/trips/trip';
import { compareText } from '@/domain/values/text';
import { useRecord } from '../records/useRecords';
import { useStanding } from '../session/useProfile';
import { useUserId } from '../session/useSession';

export interface TripPerson extends Pick<TripPlace, 'id' | 'kind' | 'name'> {
  /** Their name, or "You". */
  label: string;
  hue: Hue;
  isMe: boolean;
}

const FRIENDS_HUES: Hue[] = ['coral', 'amber', 'green', 'violet', 'teal'];

export function useTripPeople({ places }: Trip) {
  const { t } = useTranslation();
  const userId = useUserId();
  const couple = useRecord(ROOT, 'households', useStanding().householdId)?.memberIds;

  return useMemo(() => {
    const myId = placeOfUser({ places }, userId)?.id ?? '';
    const hueOf = (place: TripPlace, index: number): Hue => {
      if (place.id === myId) return 'blue';
      if (!isPresent(place)) return 'slate';
      if (place.userId && couple?.includes(place.userId)) return 'pink';
      return FRIENDS_HUES[index % FRIENDS_HUES.length] ?? 'slate';
    };
    const names = places.map(
      ({ name, kind }) =>
        name || t(kind === 'guest' ? 'trips.people.guest' : 'trips.people.former'),
    );
    const everyone = places.map((place, index): TripPerson => {
      // Two members may share a name, and a transfer has to say which of them it means.
      const count = names.slice(0, index + 1).filter((other) => other === names[index]).length;
      const name = `${names[index]}${count > 1 ? ` ${count}` : ''}`;
      const isMe = place.id === myId;
      const label = isMe ? t('common.you') : name;
      return { id: place.id, kind: place.kind, name, label, isMe, hue: hueOf(place, index) };
    });
    everyone.sort((a, b) => Number(b.isMe) - Number(a.isMe) || compareText(a.id, b.id));

    /** A record can reach the device just before the place that it names. */
    const person = (id: string): TripPerson => {
      const name = t('trips.people.someone');
      const unknown = { id, kind: 'guest', name, label: name, hue: 'slate', isMe: false } as const;
      return everyone.find((known) => known.id === id) ?? unknown;
    };
    return { everyone, present: everyone.filter(isPresent), person, me: person(myId) };
  }, [places, userId, couple, t]);
}
