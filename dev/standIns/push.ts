import type { PushPayload } from '@/domain/notices/pushGateway';
import { push as noticePush } from '@/src/services/native/push';
import type { Push } from '@/src/services/push';
import { onPanelMessage } from '../panel/bridge';

let replay: (() => void) | null = null;

onPanelMessage('replayPushes', () => replay?.());

/** Remembers what it received, and delivers it all again when asked, as a real transport may. */
export const push: Push = {
  register: noticePush.register,
  onReceive(listener) {
    const receipts: PushPayload[] = [];
    replay = () => receipts.forEach(listener);
    const stop = noticePush.onReceive((payload) => {
      receipts.push(payload);
      listener(payload);
    });
    return () => {
      replay = null;
      stop();
    };
  },
};
