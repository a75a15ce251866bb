import { Stack } from 'expo-router';
import { VaultLock } from '@/src/components/vault/VaultLock';
import { useStackOptions } from '@/src/hooks/common/useStackOptions';

export default function VaultLayout() {
  return (
    <VaultLock>
      <Stack screenOptions={useStackOptions()} />
    </VaultLock>
  );
}
