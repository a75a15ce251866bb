import { setThemeCall } from '@/domain/plus/calls';
import { readStanding, updateStanding } from '../account/standing';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { transact } from '../platform/records';
import { requirePlus } from './limits';

export const setTheme = (clock: Clock) =>
  callable(setThemeCall, ({ theme }, userId) =>
    transact(async (transaction) => {
      const standing = await readStanding(userId, transaction);
      if (theme !== 'default') requirePlus(standing, 'themes', clock.now());
      updateStanding(transaction, standing, { theme }, clock.now());
      return null;
    }),
  );
