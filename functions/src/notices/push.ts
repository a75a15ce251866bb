import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import type { PushGateway } from '@/domain/notices/pushGateway';
import { userSpace } from '@/domain/records/space';
import { records } from '../platform/records';

export type PushSender = Pick<PushGateway, 'send'>;

/** Sends by writing a notice, which each of the person's phones hears now or when next opened. */
export const noticePush: PushSender = {
  async send(userId, { id, createdAt, ...fields }) {
    const batch = getFirestore().batch();
    const by = { ownerId: userId, now: createdAt };
    records(userSpace(userId), 'notices').create(batch, id, fields, by);
    try {
      await batch.commit();
      return true;
    } catch (error) {
      if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
      throw error;
    }
  },
};
