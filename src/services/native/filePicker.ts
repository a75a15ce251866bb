import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../filePicker';

export const filePicker: FilePicker = {
  async pick(work) {
    // Any type, since banks label CSV files in many ways. iOS hands over a copy without being asked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    const [picked] = assets ?? [];
    if (!picked) return null;
    const copy = new File(picked.uri);
    try {
      return await work({ name: picked.name, size: copy.size, read: () => copy.bytes() });
    } finally {
      if (copy.exists) copy.delete();
    }
  },
};
