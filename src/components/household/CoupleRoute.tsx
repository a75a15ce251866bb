import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useCouple, type Couple } from '@/src/hooks/household/useCouple';
import { useStanding } from '@/src/hooks/session/useProfile';
import { LoadingScreen, MissingScreen } from '../common';

/** Shows a screen of the household that the route's `id` names, or else of the current one. */
export function CoupleRoute({ screen: Screen }: { screen: ComponentType<{ couple: Couple }> }) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { householdId } = useStanding();
  // Unlinking turns the screen read-only where it stands.
  const [openedIn] = useState(householdId);
  const wanted = id ?? householdId ?? openedIn;
  const couple = useCouple(wanted);
  if (couple) return <Screen key={wanted} couple={couple} />;
  return wanted && wanted === householdId ? <LoadingScreen /> : <MissingScreen />;
}
