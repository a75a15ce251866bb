import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';

export default function OnboardingLayout() {
  return (
    <Gate admits="new">
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
