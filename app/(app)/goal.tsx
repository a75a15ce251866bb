import { useLocalSearchParams } from 'expo-router';
import { GoalScreen } from '@/src/components/goals/GoalScreen';
import type { GoalAddress } from '@/src/hooks/goals/useGoals';

export default function GoalRoute() {
  return <GoalScreen {...useLocalSearchParams<GoalAddress>()} />;
}
