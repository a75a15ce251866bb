import { Stack } from 'expo-router';
import { Gate } from '@/src/components/shell/Gate';
import { Upkeep } from '@/src/components/shell/Upkeep';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <Gate admits="ready">
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {['entry', 'scan', 'upgrade'].map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: 'slide_from_bottom' }} />
        ))}
        {['add', 'undo'].map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: 'none' }} />
        ))}
      </Stack>
      <Upkeep />
    </Gate>
  );
}
