import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function SignedInLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
