import { SECOND_MS } from '@streetglow/core/clock';
import { useEffect, useReducer } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';

/** Returns the clock's time, and renders again every `intervalMs` while the app is in the foreground. */
export function useCurrentTime(intervalMs = SECOND_MS): number {
  const { clock } = useServices().platform;
  const isInForeground = useIsInForeground();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isInForeground) return undefined;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isInForeground]);

  return clock.getTimeMs();
}
