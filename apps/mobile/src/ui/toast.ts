import { atom, useSetAtom } from 'jotai';

export type Toast = { message: string; tone?: 'success' | 'warning' | 'danger' };

export const toastAtom = atom<Toast | null>(null);

/** The returned callback shows a toast in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
