import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { LinkProblem } from '@/domain/capture/entryLink';
import type { EntryFields } from '@/domain/ledger/entry';
import type { Prefill } from '@/domain/ledger/entryDraft';
import type { Ledger } from '@/domain/ledger/ledger';
import { useEntryLink } from '../capture/useEntryLink';
import { useMonthlyRecords } from '../records/useRecords';
import { entryIn, useRefusedEdits } from '../records/useRefusedEdits';
import { useUserId } from '../session/useSession';

/** What the entry form starts from. */
export interface EntrySource {
  ledger: Ledger;
  fields?: EntryFields;
  /** Set when a stored entry is being edited. */
  entryId?: string;
  /** What a link or another screen filled in, and what it got wrong. */
  prefill?: Prefill;
  problem?: LinkProblem | null;
  onSaved?(): void;
}

type Params = { id?: string; month?: string; refusedEdit?: string };

/** Reads the route. Once found, the source stays put, whatever happens to the record meanwhile. */
export function useEntrySource(): EntrySource | 'loading' | 'missing' {
  const params = useLocalSearchParams<Params>();
  const userId = useUserId();
  const { ledger, prefill, problem } = useEntryLink();
  const { records, loading } = useMonthlyRecords(
    ledger.space,
    'entries',
    params.month ? [params.month] : [],
  );
  const { refused, discard } = useRefusedEdits();

  function find(): EntrySource | undefined {
    if (params.id) {
      const fields = records.find(
        ({ id, ledgerId, ownerId }) =>
          id === params.id && ledgerId === ledger.id && ownerId === userId,
      );
      return fields && { ledger, fields, entryId: fields.id };
    }
    const edit = refused.find((each) => each.edit.id === params.refusedEdit)?.edit;
    return edit
      ? { ledger, fields: entryIn(edit), onSaved: () => discard([edit.id]) }
      : { ledger, prefill, problem };
  }

  const [source, setSource] = useState(find);
  const found = source ?? find();
  if (found !== source) setSource(found);
  return found ?? (loading ? 'loading' : 'missing');
}
