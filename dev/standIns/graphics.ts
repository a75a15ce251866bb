import type { Graphics } from '@/src/services/graphics';

export const graphics: Graphics = {
  async load() {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (file: string) => `/vendor/${file}` });
  },

  /** Skia cannot see a browser's fonts, so dev/stack/systemFonts.ts serves this computer's. */
  async fallbackFonts(text) {
    const response = await fetch('/vendor/fonts.json');
    const byScript: Record<string, string> = response.ok ? await response.json() : {};
    const needed = Object.entries(byScript).filter(([script]) =>
      new RegExp(`\\p{${script}}`, 'u').test(text),
    );
    return [...new Set(needed.map(([, file]) => `/vendor/${file}`))];
  },
};
