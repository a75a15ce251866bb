import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SECOND } from '@/domain/values/duration';
import { pause } from '@/src/utils/pause';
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
    const sheet = shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
    // A failure to open comes at once. iOS never answers when an app is chosen and then cancelled.
    await Promise.race([sheet, pause(SECOND)]);
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
