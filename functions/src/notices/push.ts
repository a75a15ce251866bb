import { GrpcStatus } from 'firebase-admin/firestore';
import type { PushGateway } from '@/domain/notices/pushGateway';
import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { records, transact } from '../platform/records';

export type PushSender = Pick<PushGateway, 'send'>;

/** Sends by writing a notice, which each of the person's phones hears now or when next opened. */
export const noticePush: PushSender = {
  send: (userId, { id, createdAt, ...fields }) =>
    transact(async (transaction) => {
      const notices = records(userSpace(userId), 'notices');
      // A late trigger must not write under an account that has been deleted.
      const standing = await records(userSpace(userId), 'standing').get(ONLY, transaction);
      if (standing) notices.create(transaction, id, fields, { ownerId: userId, now: createdAt });
      return !!standing;
    }).catch((error: { code?: GrpcStatus }) => {
      if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
      throw error;
    }),
};
