import type { ReceiptReader } from '@/src/services/receiptReader';

export const receiptReader: ReceiptReader = {};
