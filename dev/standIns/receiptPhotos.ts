import type { ReceiptPhotos } from '@/src/services/receiptPhotos';

export const receiptPhotos: ReceiptPhotos = {};
