import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState.tsx';
import { navigateBack } from './navigate-back.ts';

type UnavailableStateProps = { icon: LucideIcon; title: string; message: string };

/** Replaces the content of a screen whose subject was deleted, or is not shared with the user. */
export function UnavailableState(props: UnavailableStateProps): ReactNode {
  return <EmptyState {...props} iconColor="textSecondary" action={{ label: 'Go back', onPress: navigateBack }} />;
}
