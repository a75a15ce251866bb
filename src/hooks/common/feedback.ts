import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { toRefusal, type Refusal } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';
import { haptics } from './haptics';

export interface ToastContent {
  tone: 'done' | 'warning';
  action?: { label: string; onPress(): void };
}

/** A newer server may give a reason that this version has no words for. */
export const explain = ({ reason, values }: Pick<Refusal, 'reason'> & Partial<Refusal>): string =>
  t(`refusals.${reason}`, { ...values, defaultValue: t('refusals.unexpected') });

function show(message: string, content: ToastContent) {
  const brief = content.tone === 'done' && !content.action;
  Toast.show({
    type: 'message',
    text1: message,
    props: content,
    visibilityTime: (brief ? 3 : 7) * SECOND,
  });
  AccessibilityInfo.announceForAccessibility(message);
  haptics[content.tone === 'done' ? 'success' : 'warning']();
}

/** A passing message, with a matching haptic. */
export const feedback = {
  done: (message: string, action?: ToastContent['action']) =>
    show(message, { tone: 'done', action }),
  warn: (message: string, action?: ToastContent['action']) =>
    show(message, { tone: 'warning', action }),
  failed: (error: unknown) => feedback.warn(explain(toRefusal(error))),
  undoable: (message: string, undo: () => Promise<unknown>) =>
    feedback.done(message, {
      label: t('common.undo'),
      onPress: () => void undo().catch(feedback.failed),
    }),
  dismiss: () => Toast.hide(),
};
