import { useLocalSearchParams } from 'expo-router';
import { JoinScreen } from '@/src/components/invites/JoinScreen';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinScreen key={code} linkedCode={code} />;
}
