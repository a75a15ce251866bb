import { NEW_STANDING, type Profile, type Standing } from '@/domain/account/collections';
import { ONLY } from '@/domain/records/envelope';
import { Refusal } from '@/domain/server/refusal';
import { changing } from '@/src/sync/changes';
import { useCoverage, useRecord, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync } from './useSession';

/** Whether this device knows the account to be set up. Only the server can say that it is not. */
export function useAccountStage(): 'loading' | 'new' | 'ready' {
  const space = useOwnSpace();
  const profile = useRecord(space, 'profile', ONLY);
  const standing = useRecord(space, 'standing', ONLY);
  const ledgers = useRecords(space, 'ledgers');
  const categories = useRecords(space, 'categories');
  const asked = useCoverage(space, 'profile') === 'all';
  if (!profile) return asked ? 'new' : 'loading';
  return standing && ledgers.length > 0 && categories.length > 0 ? 'ready' : 'loading';
}

export function useProfile(): Profile {
  const profile = useRecord(useOwnSpace(), 'profile', ONLY);
  if (!profile) throw new Error('The profile was read before the account was ready');
  return profile;
}

export const useStanding = (): Standing =>
  useRecord(useOwnSpace(), 'standing', ONLY) ?? NEW_STANDING;

export function useUpdateProfile() {
  const [sync, space] = [useSync(), useOwnSpace()];
  return async (changes: Partial<Profile>) => {
    const profile = sync.find(space, 'profile', ONLY);
    if (!profile) throw new Refusal('notFound');
    await sync.commit(changing(space, 'profile', profile, changes));
  };
}
