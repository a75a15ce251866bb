import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useSync } from '../session/useSession';
import { useRecordState } from './useRecords';

/** A value that this account keeps on this device. The schema's `.catch()` gives its default. */
export function useLocalValue<Value>(key: string, schema: z.ZodCatch<z.ZodType<Value>>) {
  const sync = useSync();
  const stored = useRecordState(({ local }) => local[key]);
  const value = useMemo(() => schema.parse(stored), [schema, stored]);
  const set = useCallback((next: Value) => void sync.local.set(key, next), [sync, key]);
  return [value, set] as const;
}
