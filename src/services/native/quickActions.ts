import { addListener, initial, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { QUICK_ACTIONS, type QuickAction, type QuickActions } from '../quickActions';

const APPLE_ICONS: Record<QuickAction, Action['icon']> = { entry: 'add', scan: 'capturePhoto' };

let listener: ((action: QuickAction) => void) | null = null;
/** A choice that came before the screens were ready, or while the app was still locked. */
let held: QuickAction | undefined;

function hear(chosen: Action | undefined) {
  const action = QUICK_ACTIONS.find((id) => id === chosen?.id);
  if (action && listener) listener(action);
  else held = action;
}

hear(initial);
addListener(hear);

export const quickActions: QuickActions = {
  offer: (titles) =>
    setItems(
      QUICK_ACTIONS.map((id) => ({
        id,
        title: titles[id],
        icon: Platform.OS === 'ios' ? APPLE_ICONS[id] : null,
      })),
    ),

  onChosen(report) {
    listener = report;
    if (held) report(held);
    held = undefined;
    return () => void (listener = null);
  },
};
