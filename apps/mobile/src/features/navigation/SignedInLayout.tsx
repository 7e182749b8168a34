import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function SignedInLayout(): ReactNode {
  // From iOS 26, a swipe anywhere goes back by default, which competes with dragging a map or a slider.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
