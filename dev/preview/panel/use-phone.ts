import { type RefObject, useEffect, useState } from 'react';
import type { PhoneControls, PhoneSettings, PhoneSnapshot } from '../phone/phone-controls.ts';

export type ConnectedPhone = {
  snapshot: PhoneSnapshot;
  runCommand(command: (controls: PhoneControls) => void): void;
  updateSettings(changes: Partial<PhoneSettings>): void;
};

const POLL_INTERVAL_MS = 250;

function getPhoneControls(frame: HTMLIFrameElement | null): PhoneControls | undefined {
  return frame?.contentWindow?.window.phoneControls;
}

/** Returns null until the phone in the iframe has launched. Polling follows the phone across relaunches. */
export function usePhone(frameRef: RefObject<HTMLIFrameElement | null>): ConnectedPhone | null {
  const [snapshot, setSnapshot] = useState<PhoneSnapshot | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const controls = getPhoneControls(frameRef.current);
      if (controls) setSnapshot(controls.getSnapshot());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [frameRef]);

  function runCommand(command: (controls: PhoneControls) => void): void {
    const controls = getPhoneControls(frameRef.current);
    if (!controls) return;
    command(controls);
    setSnapshot(controls.getSnapshot());
  }

  if (!snapshot) return null;
  return {
    snapshot,
    runCommand,
    updateSettings: (changes) => runCommand((controls) => controls.updateSettings(changes)),
  };
}
