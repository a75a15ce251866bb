import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { prefillOfReceipt } from '@/domain/capture/receiptPrefill';
import type { Prefill } from '@/domain/ledger/entryDraft';
import { parseReceipt } from '@/domain/receipts/parseReceipt';
import { pause } from '@/src/utils/pause';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useServices } from '../session/runtime';

/** Enough for a till's small print. The long side is free, since receipts can be very long. */
const SHORT_SIDE = 1600;
const PICKER_EXIT = 700;

export interface Scan {
  /** Null when no picture could be made. */
  photoUri: string | null;
  /** Null when it could not be read. */
  prefill: Prefill | null;
}

/** Saving it again also turns it upright and leaves out where it was taken. */
async function resized(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = SHORT_SIDE / Math.min(original.width, original.height);
  const image =
    scale < 1
      ? await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
      : original;
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

async function pickFromLibrary() {
  try {
    return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  } finally {
    // iOS answers before its picker has slid away, and a modal closed under it stays up for good.
    if (Platform.OS === 'ios') await pause(PICKER_EXIT);
  }
}

/** Gets a photo and reads it. A failure at any step is reported as a scan with nothing read. */
export function useScanner(currency: string, onScanned: (scan: Scan) => void) {
  const [{ receiptReader }, { locale }, today] = [useServices(), useFormat(), useToday()];
  // Once the scanner is closed, a late result must not overwrite what the person has typed since.
  const listener = useRef<typeof onScanned | null>(null);
  useEffect(() => {
    listener.current = onScanned;
    return () => void (listener.current = null);
  });

  const read = async (uri: string) =>
    prefillOfReceipt(
      parseReceipt(await receiptReader.read(uri), { locale, today, expected: currency }),
    );

  const scan = useAction(
    async (getPhoto: () => Promise<{ uri: string } | undefined>) => {
      const photo = await getPhoto();
      if (!photo) return;
      const photoUri = await resized(photo.uri);
      const prefill = await read(photoUri).catch(() => null);
      listener.current?.({ photoUri, prefill });
    },
    { onRefused: () => listener.current?.({ photoUri: null, prefill: null }) },
  );

  return { busy: scan.pending, from: scan.run, fromLibrary: () => scan.run(pickFromLibrary) };
}
