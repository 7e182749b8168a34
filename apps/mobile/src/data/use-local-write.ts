import { useState } from 'react';
import { useShowToast } from '../ui/toast.ts';

export const LOCAL_WRITE_ERROR_MESSAGE = 'Your phone couldn’t store this change. Free up some space and try again.';

type LocalWrite = {
  /** Returns false, and sets `errorMessage`, when `write` throws. */
  runWrite: (write: () => void) => boolean;
  errorMessage: string | null;
  clearError: () => void;
};

/** A full disk makes a SQLite write throw, and an exception in a press handler terminates a release build. */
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

/** Returns a `runWrite` for a control that has no room for an error message. */
export function useLocalWriteWithToast(): LocalWrite['runWrite'] {
  const showToast = useShowToast();
  const { runWrite } = useLocalWrite();
  return (write) => {
    const isWritten = runWrite(write);
    if (!isWritten) showToast({ message: LOCAL_WRITE_ERROR_MESSAGE, tone: 'danger' });
    return isWritten;
  };
}
