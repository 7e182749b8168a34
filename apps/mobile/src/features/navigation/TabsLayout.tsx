import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useReopenComposer } from '../posts/composer/use-reopen-composer.ts';
import { useReopenUnsavedActivity } from '../recording/use-reopen-unsaved-activity.ts';
import { TabBar } from './TabBar.tsx';

export function TabsLayout(): ReactNode {
  useReopenUnsavedActivity();
  useReopenComposer();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
