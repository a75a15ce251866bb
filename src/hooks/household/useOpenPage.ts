import { useRouter } from 'expo-router';

type Page = 'household' | 'activity' | 'space' | 'entries';

/** Opens one of a household's pages in the Together tab. */
export function useOpenPage(id: string) {
  const router = useRouter();
  return (page: Page, params?: Record<string, string>) =>
    router.push({ pathname: `/together/${page}`, params: { id, ...params } });
}
