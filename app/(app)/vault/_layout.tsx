import { Stack } from 'expo-router';
import { VaultLock } from '@/src/components/vault/VaultLock';

export default function VaultLayout() {
  return (
    <VaultLock>
      <Stack screenOptions={{ headerShown: false }} />
    </VaultLock>
  );
}
