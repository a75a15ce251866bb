import type { SplitSetting } from '@/domain/household/split';
import { ONLY } from '@/domain/records/envelope';
import { saving } from '@/src/sync/changes';
import { useAction } from '../common/useAction';
import { useSync } from '../session/useSession';
import type { Couple } from './useCouple';

export function useSaveSplitSetting({ ledger }: Couple, onSaved: () => void) {
  const sync = useSync();
  return useAction((setting: SplitSetting) =>
    sync.commit(saving(ledger.space, 'splitSetting', ONLY, setting)).then(onSaved),
  );
}
