import type { ReceiptReader } from '@/src/services/receiptReader';

/** Real recognition in the browser, in English. Its files load on the first scan. */
export const receiptReader: ReceiptReader = {
  async read(photoUri) {
    const { createWorker, OEM } = await import('tesseract.js');
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: '/vendor/worker.min.js',
      corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
      langPath: '/vendor',
      cacheMethod: 'none',
    });
    try {
      // Told no resolution, it reports its guess as an error.
      await worker.setParameters({ user_defined_dpi: '300' });
      const { data } = await worker.recognize(photoUri, { rotateAuto: true }, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          x: x0,
          y: y0,
          width: x1 - x0,
          height: y1 - y0,
        }));
    } finally {
      await worker.terminate();
    }
  },
};
