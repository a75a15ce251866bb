import { useShallow } from 'zustand/react/shallow';
import { useRecordState } from './useRecords';

export const useOffline = (): boolean => useRecordState(({ offline }) => offline);

/** Edits that exist only on this device, refused ones included. */
export const useUnsentCount = (): number =>
  useRecordState(({ unsent, refused }) => unsent + refused.length);

export const useSyncStatus = () =>
  useRecordState(
    useShallow(({ offline, unsent, refused, storageFault }) => ({
      offline,
      // Online, an edit is gone in a moment and is not worth drawing again for.
      waiting: offline ? unsent : 0,
      refused: refused.length,
      storageFault,
    })),
  );
