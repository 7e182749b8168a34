import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens.ts';

/** Returns the padding that keeps content at the bottom of the window clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
