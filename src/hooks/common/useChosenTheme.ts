import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { NEW_STANDING } from '@/domain/account/collections';
import { themeInUse } from '@/domain/plus/themes';
import type { RecordOf } from '@/domain/records/collections';
import { userSpace } from '@/domain/records/space';
import { NAMED_THEMES, type Theme } from '@/src/constants/theme';
import { shardKey } from '@/src/store/recordStore';
import type { SignedIn } from '@/src/sync/session';
import { usePlusIn } from '../plus/usePlus';
import { useSession } from '../session/useSession';

const watchNothing = () => () => undefined;

function standingOf({ account, sync }: SignedIn) {
  const key = shardKey({ space: userSpace(account.userId), collection: 'standing' });
  return sync.store.getState().shards[key]?.[0] as RecordOf<'standing'> | undefined;
}

/** The theme wraps the sign-in screens too, so it cannot use the hooks that need an account. */
export function useChosenTheme(): Theme {
  const { signedIn } = useSession();
  const standing = useSyncExternalStore(
    signedIn?.sync.store.subscribe ?? watchNothing,
    () => (signedIn && standingOf(signedIn)) ?? NEW_STANDING,
  );
  const modes = NAMED_THEMES[themeInUse(standing.theme, usePlusIn(standing))];
  return useColorScheme() === 'dark' ? modes.dark : modes.light;
}
