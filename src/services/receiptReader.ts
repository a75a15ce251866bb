export type ReceiptReader = object;
