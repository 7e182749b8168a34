import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * A modal covers every route, so it is hidden from the time its screen loses focus, as on a notification tap, until
 * focus returns. A modal that opens on an unfocused screen is shown, because a discard guard must be able to ask.
 */
export function useModalVisibility(isOpen: boolean): boolean {
  const isFocused = useIsFocused();
  const [wasFocusedWhileOpen, setWasFocusedWhileOpen] = useState(false);
  if (isOpen && isFocused && !wasFocusedWhileOpen) setWasFocusedWhileOpen(true);
  if (!isOpen && wasFocusedWhileOpen) setWasFocusedWhileOpen(false);

  const hasLostFocus = wasFocusedWhileOpen && !isFocused;
  return isOpen && !hasLostFocus;
}
