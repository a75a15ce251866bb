import { dayAt } from '@/domain/values/day';
import { frameOf, messageFace, type WidgetSnapshot } from '@/domain/widgets/snapshot';
import { LEDGER_FILLS } from '@/src/constants/colors';
import { en } from '@/src/locales/en';

/** The home screen widgets. They run without the app, from the last snapshot alone. */
export interface Widgets {
  show(snapshot: WidgetSnapshot): Promise<void>;
  /** Leaves nothing of an account in the widgets or their storage. */
  clear(): Promise<void>;
}

/** Reads the catalogue directly, since Android draws widgets without starting any screen. */
export const signedOutSnapshot = (): WidgetSnapshot => [
  frameOf(dayAt(Date.now()), () =>
    messageFace(LEDGER_FILLS.household, en.common.appName, en.widgets.face.signedOutHint),
  ),
];

export const widgetsShownBy = (show: Widgets['show']): Widgets => ({
  show,
  clear: () => show(signedOutSnapshot()),
});
