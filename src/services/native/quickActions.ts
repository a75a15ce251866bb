import { addListener, initial, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { QUICK_ACTIONS, type QuickAction, type QuickActions } from '../quickActions';

const APPLE_ICONS: Record<QuickAction, Action['icon']> = { entry: 'add', scan: 'capturePhoto' };

let launchedWith = initial;

export const quickActions: QuickActions = {
  offer: (titles) =>
    setItems(
      QUICK_ACTIONS.map((id) => ({
        id,
        title: titles[id],
        icon: Platform.OS === 'ios' ? APPLE_ICONS[id] : null,
      })),
    ),

  onChosen(listener) {
    function report(chosen: Action | undefined) {
      const action = QUICK_ACTIONS.find((id) => id === chosen?.id);
      if (action) listener(action);
    }
    report(launchedWith);
    launchedWith = undefined;
    const subscription = addListener(report);
    return () => subscription.remove();
  },
};
