import { useIsSmallScreen } from '../../../ui/use-is-small-screen.ts';

const REGULAR_DIAMETERS = { primary: 100, secondary: 62 };
const SMALL_DIAMETERS = { primary: 76, secondary: 52 };

export function useControlDiameters(): typeof REGULAR_DIAMETERS {
  return useIsSmallScreen() ? SMALL_DIAMETERS : REGULAR_DIAMETERS;
}
