import type { Sharing } from '@/src/services/sharing';

let lastUrl = '';

/** Downloads the file. */
export const sharing: Sharing = {
  async share({ name, type, content }) {
    await sharing.clear();
    lastUrl = URL.createObjectURL(new Blob([content as BlobPart], { type }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  },
  clear: async () => URL.revokeObjectURL(lastUrl),
};
