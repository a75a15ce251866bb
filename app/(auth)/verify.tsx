import { Redirect, useLocalSearchParams } from 'expo-router';
import { VerifyScreen } from '@/src/components/auth/VerifyScreen';

export default function VerifyRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <VerifyScreen email={email} /> : <Redirect href="/sign-in" />;
}
