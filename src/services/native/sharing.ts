import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile, Sharing } from '../sharing';

const APPLE_TYPES: Record<SharedFile['type'], string> = {
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

const folder = () => new Directory(Paths.cache, 'shared');

export const sharing: Sharing = {
  // On Android the other app reads the file after this resolves, so it stays until the next share.
  async share({ name, type, content }) {
    await sharing.clear();
    folder().create();
    const file = new File(folder(), name.replace(/[\\/:*?"<>|#%\s]+/g, '-'));
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
