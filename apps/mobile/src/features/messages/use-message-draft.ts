import { useEffect, useEffectEvent, useState } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, type StorageKey } from '../../data/stored-values.ts';

/** Each write makes every mounted `useStoredValue` read SQLite again, which is too slow for each keystroke. */
const SAVE_DELAY_MS = 400;

/** The text typed to one user. It is saved after a pause in typing, on leaving the screen and on leaving the app. */
export function useMessageDraft(recipientId: string): [string, (text: string) => void] {
  const services = useUserServices();
  const isInForeground = useIsInForeground();
  const storageKey: StorageKey<string> = { name: `messageDraft:${recipientId}` };
  const [text, setText] = useState(() => readStoredValue(services, storageKey) ?? '');

  const saveDraft = useEffectEvent(() => {
    const value = text === '' ? null : text;
    if (value !== readStoredValue(services, storageKey)) tryWriteStoredValue(services, storageKey, value);
  });

  useEffect(() => {
    if (text === '' || !isInForeground) saveDraft();
    const timeoutId = setTimeout(saveDraft, SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text, isInForeground]);
  useEffect(() => () => saveDraft(), []);

  return [text, setText];
}
