import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useGoBack } from './useGoBack';

/** Holds back any way of leaving a form that has unsaved input. `<LeaveDialog>` asks the question. */
export function useLeaveGuard(hasInput: boolean) {
  const [navigation, goBack] = [useNavigation(), useGoBack()];
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(hasInput, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    discard() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    /** Leaves with no question, after a save: back, unless another way is given. */
    leave(navigate: () => void = goBack) {
      released.current = true;
      navigate();
    },
  };
}
