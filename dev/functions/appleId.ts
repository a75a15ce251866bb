import type { AppleId } from '@/functions/src/signIn/appleId';

/** The pretend Apple keeps no records: a code is the id of the Apple Account that gave it. */
export const appleId: AppleId = {
  redeem: async (code) => ({ appleUserId: code, refreshToken: `grant.${code}` }),
  revoke: async () => undefined,
};
