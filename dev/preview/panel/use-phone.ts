import { type RefObject, useCallback, useEffect, useState } from 'react';
import type { PhoneControls, PhoneSettings, PhoneSnapshot } from '../phone/phone-controls.ts';

export type ConnectedPhone = {
  snapshot: PhoneSnapshot;
  runCommand(command: (controls: PhoneControls) => void): void;
  updateSettings(changes: Partial<PhoneSettings>): void;
};

const POLL_INTERVAL_MS = 250;

/** Returns null until the phone in the iframe has launched. Polling follows the phone across relaunches. */
export function usePhone(frameRef: RefObject<HTMLIFrameElement | null>): ConnectedPhone | null {
  const [snapshot, setSnapshot] = useState<PhoneSnapshot | null>(null);

  const runCommand = useCallback(
    (command?: (controls: PhoneControls) => void) => {
      const controls = frameRef.current?.contentWindow?.window.phoneControls;
      if (!controls) return;
      command?.(controls);
      setSnapshot(controls.getSnapshot());
    },
    [frameRef],
  );

  useEffect(() => {
    const timer = setInterval(runCommand, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runCommand]);

  if (!snapshot) return null;
  return {
    snapshot,
    runCommand,
    updateSettings: (changes) => runCommand((controls) => controls.updateSettings(changes)),
  };
}
