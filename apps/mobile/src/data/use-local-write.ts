import { useState } from 'react';

export const LOCAL_WRITE_ERROR_MESSAGE = 'Your phone couldn’t store this change. Free up some space and try again.';

type LocalWrite = {
  /** Returns false, and sets `errorMessage`, when `write` throws. */
  runWrite: (write: () => void) => boolean;
  errorMessage: string | null;
  clearError: () => void;
};

/** Reports the failure of a synchronous SQLite write, which a full disk causes. */
export function useLocalWrite(): LocalWrite {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runWrite(write: () => void): boolean {
    try {
      write();
      setErrorMessage(null);
      return true;
    } catch (error) {
      console.warn('local database write failed', error);
      setErrorMessage(LOCAL_WRITE_ERROR_MESSAGE);
      return false;
    }
  }

  return { runWrite, errorMessage, clearError: () => setErrorMessage(null) };
}
