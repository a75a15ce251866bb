import { recognizeText } from 'expo-mlkit-ocr';
import type { ReceiptReader } from '../receiptReader';

export const receiptReader: ReceiptReader = {
  async read(photoUri) {
    const { blocks } = await recognizeText(photoUri);
    return blocks.flatMap(({ lines }) =>
      lines.map(({ text, boundingBox }) => ({ text, ...boundingBox })),
    );
  },
};
