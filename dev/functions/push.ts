import type { PushPayload } from '@/domain/notices/pushGateway';
import { noticePush, type PushSender } from '@/functions/src/notices/push';

const sends: { userId: string; payload: PushPayload }[] = [];

/** What this process has pushed to a person, oldest first. */
export const pushesTo = ({ id }: { id: string }): PushPayload[] =>
  sends.filter(({ userId }) => userId === id).map(({ payload }) => payload);

export const push: PushSender = {
  async send(userId, payload) {
    const sent = await noticePush.send(userId, payload);
    if (sent) sends.push({ userId, payload });
    return sent;
  },
};
