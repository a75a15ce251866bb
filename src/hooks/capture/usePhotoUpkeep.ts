import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAllLedgers } from '../ledger/useLedgers';
import { useServices } from '../session/runtime';
import { useSync } from '../session/useSession';
import { sweepPhotos } from './sweepPhotos';

/** Clears out the photos of deleted entries as the person leaves, when nobody is kept waiting. */
export function usePhotoUpkeep() {
  const [sync, ledgers, { receiptPhotos }] = [useSync(), useAllLedgers(), useServices()];
  useEffect(() => {
    const spaces = [...new Set(ledgers.map(({ space }) => space))];
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background')
        void Promise.allSettled([sweepPhotos(sync, receiptPhotos, spaces)]);
    });
    return () => subscription.remove();
  }, [sync, ledgers, receiptPhotos]);
}
