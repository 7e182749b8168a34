import { SECOND_MS } from '@streetglow/core/clock';
import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';

/** Returns the clock's time. While the screen is visible, it renders again at each whole second after `originMs`. */
export function useCurrentTime(originMs = 0): number {
  const { clock } = useServices().platform;
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isInForeground || !isFocused) return undefined;
    const elapsedMs = clock.getTimeMs() - originMs;
    const nextSecondMs = (Math.floor(elapsedMs / SECOND_MS) + 1) * SECOND_MS;
    const timer = setTimeout(incrementTickCount, nextSecondMs - elapsedMs);
    return () => clearTimeout(timer);
  }, [clock, originMs, isInForeground, isFocused, tickCount]);

  return clock.getTimeMs();
}
