const ENTRY_LINK = /^[a-z][\w+.-]*:\/{2,3}(add|entry)\/?(?=\?)/i;

/**
 * Expo Router decodes the query of a link with a scheme twice over, so `100%25` throws and `%26`
 * splits a payee in two. It leaves a bare path as it is.
 */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  path.replace(ENTRY_LINK, (_, route: string) => `/${route.toLowerCase()}`);
