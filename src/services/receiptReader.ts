import type { TextLine } from '@/domain/receipts/rows';

export interface ReceiptReader {
  /** Recognises the text of an upright photo, without sending it anywhere. */
  read(photoUri: string): Promise<TextLine[]>;
}
