import type { ReceiptReader } from '../receiptReader';

export const receiptReader: ReceiptReader = {};
