import { Stack } from 'expo-router';
import { useStackOptions } from '@/src/hooks/common/useStackOptions';

export const unstable_settings = { anchor: 'index' };

export default function TogetherLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
