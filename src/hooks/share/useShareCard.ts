import { toBase64 } from '@exodus/bytes/base64.js';
import { useQuery } from '@tanstack/react-query';
import { useAction } from '../common/useAction';
import { useServices } from '../session/runtime';
import type { CardDesign } from './pen';

/** Draws a card to a PNG, which is both the preview and the file that is shared. */
export function useShareCard<Content>(design: CardDesign<Content>, fileName: string) {
  const { graphics, sharing } = useServices();
  const {
    data: card,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['shareCard', fileName, design.content],
    async queryFn() {
      await graphics.load();
      const fallbackFonts = await graphics.fallbackFonts(JSON.stringify(design.content));
      const { renderCard } = await import('./renderCard');
      const image = await renderCard(design, fallbackFonts);
      return { ...image, uri: `data:image/png;base64,${toBase64(image.png)}` };
    },
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const share = useAction(async () => {
    if (card)
      await sharing.share({ name: `${fileName}.png`, type: 'image/png', content: card.png });
  });
  return { card, failed: isError, retry: () => void refetch(), share };
}
