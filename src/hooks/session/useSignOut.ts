import { useQueryClient } from '@tanstack/react-query';
import { useAction } from '../common/useAction';
import { useRuntime } from './runtime';

export function useSignOut() {
  const { session } = useRuntime();
  const queries = useQueryClient();
  return useAction(async () => {
    await session.signOut();
    queries.clear();
  });
}
