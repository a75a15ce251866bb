import { Tabs } from 'expo-router';
import { TabBar } from '@/src/components/shell/TabBar';
import { TabScene } from '@/src/components/shell/TabScene';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(props) => <TabScene {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
