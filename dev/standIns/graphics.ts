import type { Graphics } from '@/src/services/graphics';

export const graphics: Graphics = {
  async load() {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (file: string) => `/vendor/${file}` });
  },
};
