import { useLocalSearchParams } from 'expo-router';
import { HouseholdScreen } from '@/src/components/household/HouseholdScreen';

export default function HouseholdRoute() {
  const { id, month } = useLocalSearchParams<{ id?: string; month?: string }>();
  return <HouseholdScreen id={id} month={month} />;
}
