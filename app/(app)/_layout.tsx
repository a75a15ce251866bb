import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';
import { BRIEFLY_ON_TOP, StackScene } from '@/src/components/shell/StackScene';
import { Upkeep } from '@/src/components/shell/Upkeep';
import { useStackOptions } from '@/src/hooks/common/useStackOptions';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const rising = useStackOptions('slide_from_bottom');
  return (
    <Gate admits="ready">
      <Stack screenOptions={useStackOptions()} screenLayout={(props) => <StackScene {...props} />}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="entry" options={{ ...rising, ...BRIEFLY_ON_TOP }} />
        {['scan', 'upgrade'].map((name) => (
          <Stack.Screen key={name} name={name} options={rising} />
        ))}
        {['add', 'undo'].map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: 'none' }} />
        ))}
      </Stack>
      <Upkeep />
    </Gate>
  );
}
