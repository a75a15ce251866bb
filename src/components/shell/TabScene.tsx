import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { TabStoreContext, useTabStore, type Tab } from '@/src/hooks/records/useTabStore';

interface TabSceneProps {
  route: { key: string };
  navigation: NavigationProp<ParamListBase>;
  children: ReactNode;
}

export function TabScene({ route: { key }, navigation, children }: TabSceneProps) {
  const tab = useMemo<Tab>(
    () => ({
      isChosen() {
        const { routes, index } = navigation.getState();
        return routes[index]?.key === key;
      },
      onChosen: (listener) => navigation.addListener('focus', listener),
    }),
    [navigation, key],
  );
  return <TabStoreContext value={useTabStore(tab)}>{children}</TabStoreContext>;
}
