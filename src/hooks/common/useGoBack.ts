import { useNavigation, useRouter } from 'expo-router';

/** Leaves this screen, once. A screen that a link opened has none behind it, and goes Home. */
export function useGoBack() {
  const [router, navigation] = [useRouter(), useNavigation()];
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
