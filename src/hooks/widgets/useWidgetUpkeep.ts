import { t } from 'i18next';
import { useEffect } from 'react';
import { feedback } from '../common/feedback';
import { useHasPlus } from '../plus/usePlus';
import { useRuntime } from '../session/runtime';
import { useSnapshotMaker } from './useWidgetSnapshot';

const AFTER_DRAWING = 200;

export function useWidgetUpkeep() {
  const { services, session } = useRuntime();
  const makeSnapshot = useSnapshotMaker(useHasPlus());

  useEffect(() => {
    // The screen that made the change is drawn first, and the person may sign out meanwhile.
    const timer = setTimeout(() => {
      if (!session.store.getState().signedIn) return;
      services.widgets.show(makeSnapshot()).catch(() => feedback.warn(t('widgets.notUpdated')));
    }, AFTER_DRAWING);
    return () => clearTimeout(timer);
  }, [services, session, makeSnapshot]);
}
