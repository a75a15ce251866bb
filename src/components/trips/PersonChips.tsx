import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import { Chip, ChipRow, Labelled } from '../common';

interface PersonChipsProps {
  label: string;
  error?: string;
  people: TripPerson[];
  value: string | null;
  onChange(placeId: string): void;
  /** A choice that comes before the people. */
  children?: ReactNode;
}

/** Picks one person. */
export const PersonChips = ({
  people,
  value,
  onChange,
  children,
  ...labelled
}: PersonChipsProps) => (
  <Labelled {...labelled}>
    <View role="radiogroup" aria-label={labelled.label}>
      <ChipRow>
        {children}
        {people.map(({ id, label }) => (
          <Chip key={id} label={label} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </ChipRow>
    </View>
  </Labelled>
);
