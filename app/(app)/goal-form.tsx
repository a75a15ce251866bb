import { useLocalSearchParams } from 'expo-router';
import { GoalFormScreen } from '@/src/components/goals/GoalFormScreen';
import type { GoalAddress } from '@/src/hooks/goals/useGoals';

export default function GoalFormRoute() {
  return <GoalFormScreen {...useLocalSearchParams<GoalAddress>()} />;
}
