import { Redirect, useLocalSearchParams } from 'expo-router';
import { VerifyScreen } from '@/src/components/auth/VerifyScreen';
import { useSignInWithCode } from '@/src/hooks/session/useSignIn';

export default function VerifyRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const signIn = useSignInWithCode();
  if (!email) return <Redirect href="/sign-in" />;
  return <VerifyScreen email={email} onCode={(code) => signIn(email, code)} />;
}
