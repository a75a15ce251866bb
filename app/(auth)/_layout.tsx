import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';
import { useStackOptions } from '@/src/hooks/common/useStackOptions';

export default function AuthLayout() {
  return (
    <Gate admits="signedOut">
      <Stack screenOptions={useStackOptions()} />
    </Gate>
  );
}
