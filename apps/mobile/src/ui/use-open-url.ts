import { Linking } from 'react-native';
import { useShowToast } from './toast.ts';

/** The returned callback opens `url` in the browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: 'Couldn’t open your browser.', tone: 'danger' }));
  };
}
