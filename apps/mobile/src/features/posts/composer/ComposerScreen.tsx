import { useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback, type ReactNode } from 'react';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Screen } from '../../../ui/Screen.tsx';
import { composerAtom } from './composer-state.ts';
import { ComposerForm } from './ComposerForm.tsx';

/** Shows the open draft, and closes when it is posted or discarded. */
export function ComposerScreen(): ReactNode {
  const composer = useAtomValue(composerAtom);
  const isClosed = composer === null;

  useFocusEffect(
    useCallback(() => {
      if (isClosed) navigateBack();
    }, [isClosed]),
  );

  return composer ? <ComposerForm composer={composer} /> : <Screen />;
}
