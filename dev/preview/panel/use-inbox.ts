import type { Inbox } from '@streetglow/dev/server/preview-types.ts';
import { useEffect, useState } from 'react';
import { fetchInbox } from '../preview-client.ts';

const POLL_INTERVAL_MS = 500;

/** Returns null while the development server is unreachable. */
export function useInbox(): Inbox | null {
  const [inbox, setInbox] = useState<Inbox | null>({ codes: [], pushes: [] });

  useEffect(() => {
    const timer = setInterval(() => fetchInbox().then(setInbox, () => setInbox(null)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return inbox;
}
