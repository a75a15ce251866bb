import { createContext } from 'react';
import { useStore } from 'zustand';
import { userSpace } from '@/domain/records/space';
import type { SignedIn } from '@/src/sync/session';
import { useRequired } from '../common/useRequired';
import { useRuntime } from './runtime';

export const useSession = () => useStore(useRuntime().session.store);

export const SignedInContext = createContext<SignedIn | null>(null);

export const useAccount = () => useRequired(SignedInContext).account;
export const useSync = () => useRequired(SignedInContext).sync;
export const useUserId = () => useAccount().userId;
export const useOwnSpace = () => userSpace(useUserId());
