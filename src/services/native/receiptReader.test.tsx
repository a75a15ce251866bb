import { recognizeText } from 'expo-mlkit-ocr';
import { parseReceipt } from '@/domain/receipts/parseReceipt';
import { receiptReader } from './receiptReader';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

const line = (text, x, y) => ({ text, boundingBox: { x, y, width: 120, height: 20 } });

it('keeps each line’s box, so that a column of prices finds its labels', async () => {
  const labels = [line('Corner Market', 0, 0), line('TOTAL', 0, 90), line('CASH', 0, 120)];
  const prices = [line('23.40', 300, 90), line('50.00', 300, 120)];
  jest
    .mocked(recognizeText)
    .mockResolvedValue({ blocks: [{ lines: labels }, { lines: prices }] } as never);

  const lines = await receiptReader.read('file:///cache/photo.jpg');

  expect(recognizeText).toHaveBeenCalledWith('file:///cache/photo.jpg');
  expect(parseReceipt(lines, { locale: 'en-US' })).toMatchObject({
    merchant: 'Corner Market',
    total: '23.40',
  });
});
