import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '../session/runtime';

/** Null with no photo on this device, and undefined while it is being looked for. */
export function useReceiptUri(name: string | null): string | null | undefined {
  const { receiptPhotos } = useServices();
  const { data } = useQuery({
    queryKey: ['receiptPhoto', name],
    queryFn: name ? () => receiptPhotos.uriOf(name) : skipToken,
    networkMode: 'always',
    gcTime: 0,
  });
  return name ? data : null;
}

/** A form's photo. Nothing is kept or removed until the entry is saved. */
export function useReceiptPhoto(storedName: string | null) {
  const { receiptPhotos } = useServices();
  /** Null once the photo has been taken off the entry. */
  const [fresh, setFresh] = useState<{ name: string; uri: string } | null>();
  const storedUri = useReceiptUri(storedName);
  const name = fresh === undefined ? storedName : (fresh?.name ?? null);

  return {
    uri: fresh === undefined ? storedUri : fresh?.uri,
    changed: name !== storedName,
    attach: (uri: string) => setFresh({ name: uuid(), uri }),
    detach: () => setFresh(null),
    async saveWith(saveEntry: (receiptPath: string | null) => Promise<unknown>) {
      if (fresh) await receiptPhotos.keep(fresh.name, fresh.uri);
      await saveEntry(name);
      if (storedName && name !== storedName) {
        await Promise.allSettled([receiptPhotos.remove(storedName)]);
      }
    },
  };
}
