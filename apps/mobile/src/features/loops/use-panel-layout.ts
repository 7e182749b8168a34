import { spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';

/** Every state fills `cardHeight` and ends in one button, so the map above keeps its size. */
type PanelLayout = {
  padding: number;
  gap: number;
  cardHeight: number;
  thumbnailSize: number;
  buttonSize: 'large' | 'medium';
};

const REGULAR_LAYOUT: PanelLayout = {
  padding: spacing.screenMargin,
  gap: spacing.lg,
  cardHeight: 158,
  thumbnailSize: 86,
  buttonSize: 'large',
};
const SMALL_LAYOUT: PanelLayout = {
  padding: spacing.lg,
  gap: spacing.sm,
  cardHeight: 112,
  thumbnailSize: 50,
  buttonSize: 'medium',
};

export function usePanelLayout(): PanelLayout {
  return useIsSmallScreen() ? SMALL_LAYOUT : REGULAR_LAYOUT;
}
