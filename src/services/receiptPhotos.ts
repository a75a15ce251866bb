export type ReceiptPhotos = object;
