import { router } from 'expo-router';

/** A screen opened by a link or a notification has no history, so leaving it opens the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
