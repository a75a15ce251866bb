import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Refusal } from '@/domain/server/refusal';
import { deleting } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useGoBack } from '../common/useGoBack';
import { useOpenLedgers } from '../ledger/useLedgers';
import { useLocalValue } from '../records/useLocalValue';
import { useSync } from '../session/useSession';
import { useOnceWhen } from './useLinkReady';

const REMEMBERED = 50;
const linkedSchema = z.object({ id: z.string(), ledgerId: z.string(), month: z.string() });
const listSchema = z.array(linkedSchema).catch([]);

/** The entries that links made on this phone. No link can undo any other. */
export function useLinkedEntries() {
  const [list, setList] = useLocalValue('linkedEntries', listSchema);
  return {
    list,
    remember: (entry: z.infer<typeof linkedSchema>) =>
      setList([entry, ...list].slice(0, REMEMBERED)),
  };
}

/** Follows the Undo button of a link's notification. */
export function useUndoLink() {
  const { t } = useTranslation();
  const [sync, ledgers, goBack] = [useSync(), useOpenLedgers(), useGoBack()];
  const { entry } = useLocalSearchParams<{ entry?: string }>();
  const linked = useLinkedEntries().list.find(({ id }) => id === entry);

  async function undo() {
    const space = ledgers.find(({ id }) => id === linked?.ledgerId)?.space;
    if (!linked || !space) throw new Refusal('notFound');
    const inMonth = await sync.read(space, 'entries', [linked.month]);
    if (!inMonth.some(({ id }) => id === linked.id)) throw new Refusal('notFound');
    await sync.commit(deleting(space, 'entries', linked.id));
  }

  useOnceWhen(true, async () => {
    await undo().then(() => feedback.done(t('shortcuts.undone')), feedback.failed);
    goBack();
  });
}
