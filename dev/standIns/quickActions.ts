import type { QuickAction, QuickActions } from '@/src/services/quickActions';
import { onPanelMessage } from '../panel/bridge';

const listeners = new Set<(action: QuickAction) => void>();

onPanelMessage('quickAction', (action: QuickAction) => listeners.forEach((hear) => hear(action)));

export const quickActions: QuickActions = {
  // A page has no icon to put a menu on.
  offer: () => Promise.resolve(),
  onChosen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
