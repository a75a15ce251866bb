import { APPLE_RETURN_LINK } from '@/domain/signIn/apple';

const ENTRY_LINK = /^[a-z][\w+.-]*:\/{2,3}(add|entry)\/?(?=\?)/i;

/**
 * Expo Router decodes the query of a link with a scheme twice over, so `100%25` throws and `%26`
 * splits a payee in two. It leaves a bare path as it is.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  // That link is for the sign-in that waits for it, and leads to no screen.
  if (path.startsWith(APPLE_RETURN_LINK)) return null;
  return path.replace(ENTRY_LINK, (_, route: string) => `/${route.toLowerCase()}`);
}
