import type { ReceiptPhotos } from '../receiptPhotos';

export const receiptPhotos: ReceiptPhotos = {};
