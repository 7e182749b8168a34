export type Unsubscribe = () => void;

export type Connectivity = {
  isOnline(): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** The device's `fetch`. It rejects while the device is offline. */
  sendRequest(url: string, init: RequestInit): Promise<Response>;
  openWebSocket(url: string): WebSocket;
};

export type AppLifecycle = {
  /** False while the app is in the background, headless or behind the lock screen. */
  isInForeground(): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. On iOS, locking ends a file transfer. */
  preventAutoLock(): () => void;
};

export type DeviceLocale = {
  /** A BCP 47 tag such as `en-GB`. */
  getLanguageTag(): string;
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZone(): string;
  getUnitSystem(): 'metric' | 'imperial';
};
