import { disk } from '@/test/fakes/fileSystem';
import { receiptPhotos } from './receiptPhotos';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fileSystem').fileSystem);

const TAKEN = 'cache/ImageManipulator/a.jpg';

beforeEach(() => {
  disk.clear();
  ['cache/ImageManipulator', TAKEN, 'documents/other.jpg'].forEach((uri) => disk.add(uri));
});

it('keeps a photo, again when a save is retried, and removes it', async () => {
  await receiptPhotos.keep('one', TAKEN);
  await receiptPhotos.keep('one', TAKEN);
  expect(await receiptPhotos.uriOf('one')).toBe('documents/receipts/one.jpg');
  expect(await receiptPhotos.names()).toEqual(['one']);

  await receiptPhotos.remove('one');
  await receiptPhotos.remove('one');
  expect(await receiptPhotos.uriOf('one')).toBeNull();
});

it('stays in its folder whatever the name', async () => {
  await receiptPhotos.keep('../other', TAKEN);
  expect(await receiptPhotos.uriOf('../other')).toBe('documents/receipts/___other.jpg');
});

it('clears the temporary copies too, and nothing else', async () => {
  await receiptPhotos.keep('one', TAKEN);
  await receiptPhotos.clear();
  expect(await receiptPhotos.names()).toEqual([]);
  expect([...disk]).toEqual(['documents/other.jpg']);
});
