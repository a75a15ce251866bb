import { create } from 'zustand';
import type { Moment } from '@/domain/lock/absence';

interface LockState {
  /** When the app stopped being in front; null while it is. */
  leftAt: Moment | null;
  /** The phone's owner has passed a check since the launch, and since the last long absence. */
  proven: boolean;
}

export const useLockStore = create<LockState>(() => ({ leftAt: null, proven: false }));
