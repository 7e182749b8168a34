import { QueryObserver } from '@tanstack/react-query';
import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { discardDocumentUploads } from './document-uploads.ts';
import { getLatestImportQuery } from './import-queries.ts';

/** Keeps History current during an import, whichever screen is open. Sign-out discards the user's uploads. */
export function startImportSync(services: UserServices): Unsubscribe {
  const observer = new QueryObserver(services.queryClient, getLatestImportQuery(services));
  // The query polls only while it has a subscriber.
  const unsubscribe = observer.subscribe(() => undefined);
  return () => {
    unsubscribe();
    discardDocumentUploads(services);
  };
}
