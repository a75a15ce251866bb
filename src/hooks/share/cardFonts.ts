import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import type { Weight } from '@/src/constants/theme';

const INTER: Record<Weight, number> = {
  regular: Inter_400Regular,
  medium: Inter_500Medium,
  semibold: Inter_600SemiBold,
  bold: Inter_700Bold,
};

const typefaces = new Map<string, SkTypeface>();

async function typefaceAt(uri: string): Promise<SkTypeface> {
  const typeface =
    typefaces.get(uri) ?? Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(uri));
  if (!typeface) throw new Error(`${uri} is not a font`);
  typefaces.set(uri, typeface);
  return typeface;
}

/** Inter, with each weight as a family of that name, and each fallback named by its address. */
export async function loadCardFonts(fallbacks: string[]) {
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all([
    ...Object.entries(INTER).map(async ([weight, file]) => {
      const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
      provider.registerFont(await typefaceAt(localUri ?? uri), weight);
    }),
    ...fallbacks.map(async (uri) => provider.registerFont(await typefaceAt(uri), uri)),
  ]);
  return { provider, fallbacks };
}
export type CardFonts = Awaited<ReturnType<typeof loadCardFonts>>;
