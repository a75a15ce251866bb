import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';

export default function AuthLayout() {
  return (
    <Gate admits="signedOut">
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
