import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';
import { useStackOptions } from '@/src/hooks/common/useStackOptions';

export default function OnboardingLayout() {
  return (
    <Gate admits="new">
      <Stack screenOptions={useStackOptions()} />
    </Gate>
  );
}
