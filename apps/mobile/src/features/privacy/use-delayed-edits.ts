import { SECOND_MS } from '@streetglow/core/clock';
import { useEffect, useState } from 'react';
import { accountEditHandler } from '../../data/account.ts';
import { useUploads, type Upload } from '../../data/uploads.ts';

/** A normal upload ends within this time, and a banner for it would only flicker. */
const GRACE_PERIOD_MS = 1.5 * SECOND_MS;

/** Returns the account edits that the server has not confirmed within the grace period. */
export function useDelayedEdits(): Upload<unknown>[] {
  const edits = useUploads(accountEditHandler);
  const hasEdits = edits.length > 0;
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasEdits) return undefined;
    const timer = setTimeout(() => setIsDelayed(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasEdits]);

  return isDelayed ? edits : [];
}
