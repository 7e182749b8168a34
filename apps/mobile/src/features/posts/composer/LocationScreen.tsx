import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Header } from '../../../ui/Header.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { composerAtom } from './composer-state.ts';
import { LocationPicker } from './LocationPicker.tsx';
import { usePostRoute } from './use-post-route.ts';

export function LocationScreen(): ReactNode {
  const draft = useAtomValue(composerAtom)?.draft;
  const route = usePostRoute(draft?.activityId ?? null);
  if (!draft) return <Redirect href="/" />;
  return (
    <Screen header={<Header title="Choose a point" />}>
      {route && <LocationPicker draft={draft} route={route} />}
    </Screen>
  );
}
