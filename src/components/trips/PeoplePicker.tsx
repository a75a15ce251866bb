import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import { Avatar, HStack, Icon, ListCard, Row, VStack } from '../common';

interface Selection {
  people: TripPerson[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** A Section's action that ticks everyone, or nobody once everyone is ticked. */
export function useSelectAll({ people, chosen, onChange }: Selection) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.shares' });
  return people.every(({ id }) => chosen.includes(id))
    ? { label: t('clear'), onPress: () => onChange([]) }
    : { label: t('everyone'), onPress: () => onChange(people.map(({ id }) => id)) };
}

interface PeoplePickerProps extends Selection {
  /** A line under a ticked person's name. */
  detailOf?(person: TripPerson): string | undefined;
  /** A control beside a ticked person. */
  controlOf?(person: TripPerson): ReactNode;
}

export const PeoplePicker = ({
  people,
  chosen,
  onChange,
  detailOf,
  controlOf,
}: PeoplePickerProps) => (
  <ListCard>
    {people.map((person) => {
      const ticked = chosen.includes(person.id);
      const control = ticked && controlOf?.(person);
      const others = chosen.filter((id) => id !== person.id);
      return (
        <HStack key={person.id} gap={0}>
          <VStack grow>
            <Row
              role="checkbox"
              aria-checked={ticked}
              title={person.label}
              subtitle={ticked ? detailOf?.(person) : undefined}
              oneLine
              leading={
                <Icon
                  name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={ticked ? 'accent' : 'outline'}
                  size={24}
                />
              }
              trailing={!control && <Avatar name={person.name} hue={person.hue} />}
              onPress={() => onChange(ticked ? others : [...others, person.id])}
            />
          </VStack>
          {control}
        </HStack>
      );
    })}
  </ListCard>
);
