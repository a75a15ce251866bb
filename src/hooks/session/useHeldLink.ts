import { useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useHeldLinkStore } from '@/src/store/heldLinkStore';

const LINKED_PATHS = ['/join', '/add', '/scan', '/entry', '/upcoming', '/notices'];

/** Remembers a link that was opened before signing in, and forgets it once it can be followed. */
export function useHoldLink(canFollow: boolean) {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  useEffect(() => {
    if (canFollow) useHeldLinkStore.setState({ link: null });
    else if (LINKED_PATHS.includes(pathname))
      useHeldLinkStore.setState({ link: { pathname, params } });
  }, [canFollow, pathname, params]);
}

/** Where a person goes once they are signed in and set up. */
export const useDestination = (): Href => useHeldLinkStore(({ link }) => link) ?? '/';
