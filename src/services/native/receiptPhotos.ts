import { Directory, File, Paths } from 'expo-file-system';
import type { ReceiptPhotos } from '../receiptPhotos';

/** Where the camera, the picker and the resizer leave their copies. */
const TEMPORARY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

const folder = () => new Directory(Paths.document, 'receipts');

// A shared entry's name for its photo comes from another phone, and must not lead out of the folder.
const fileNamed = (name: string) => new File(folder(), `${name.replace(/[^\w-]/g, '_')}.jpg`);

function discard(item: File | Directory) {
  if (item.exists) item.delete();
}

export const receiptPhotos: ReceiptPhotos = {
  async keep(name, temporaryUri) {
    folder().create({ idempotent: true });
    discard(fileNamed(name));
    new File(temporaryUri).copy(fileNamed(name));
  },

  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },

  names: async () =>
    (folder().exists ? folder().list() : []).map(({ name }) => name.replace(/\.jpg$/, '')),

  remove: async (name) => discard(fileNamed(name)),

  async clear() {
    discard(folder());
    for (const name of TEMPORARY_FOLDERS) discard(new Directory(Paths.cache, name));
  },
};
