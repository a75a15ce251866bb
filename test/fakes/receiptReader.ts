import type { ReceiptReader } from '@/src/services/receiptReader';

/** Sees these rows, one below the other, in any photo. Given an error, it fails with it. */
export const fakeReceiptReader = (rows: string[] | Error = []): ReceiptReader => ({
  async read() {
    if (rows instanceof Error) throw rows;
    return rows.map((text, row) => ({ text, x: 0, y: row * 30, width: 300, height: 20 }));
  },
});
