import { receiptPhotos } from './receiptPhotos';

const mockDisk = new Set<string>();

// Like the real one, it refuses to overwrite, to copy into no folder, and to delete what is not there.
jest.mock('expo-file-system', () => {
  class Item {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error('Already exists');
      mockDisk.add(this.uri);
    }
    copy(target) {
      if (!this.exists || !mockDisk.has(target.uri.replace(/\/[^/]*$/, ''))) {
        throw new Error('No such file');
      }
      target.create();
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      const inside = [...mockDisk].filter((uri) => uri.startsWith(`${this.uri}/`));
      return inside.map((uri) => ({ name: uri.split('/').at(-1) }));
    }
    delete() {
      if (!this.exists) throw new Error('No such file');
      for (const uri of mockDisk) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
  }
  return { File: Item, Directory: Item, Paths: { document: 'documents', cache: 'cache' } };
});

const TAKEN = 'cache/ImageManipulator/a.jpg';

beforeEach(() => {
  mockDisk.clear();
  ['cache/ImageManipulator', TAKEN, 'documents/other.jpg'].forEach((uri) => mockDisk.add(uri));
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
  expect([...mockDisk]).toEqual(['documents/other.jpg']);
});
