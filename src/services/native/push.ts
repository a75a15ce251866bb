import type { PushPayload } from '@/domain/notices/pushGateway';
import type { Push } from '../push';

const listeners = new Set<(payload: PushPayload) => void>();

/** Receives through the notices that the server writes for the account, so it needs no vendor. */
export const push: Push = {
  register(feed) {
    const heard = new Set<string>();
    return feed((notices) => {
      const fresh = notices.filter(({ id }) => !heard.has(id));
      for (const notice of fresh.sort((a, b) => a.createdAt - b.createdAt)) {
        heard.add(notice.id);
        listeners.forEach((listener) => listener(notice));
      }
    });
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
