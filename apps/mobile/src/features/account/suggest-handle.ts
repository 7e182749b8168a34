const MAX_HANDLE_LENGTH = 20;

/** Returns the ASCII letters and digits of `displayName`, without accents. Other scripts yield an empty string. */
export function suggestHandle(displayName: string): string {
  return displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .slice(0, MAX_HANDLE_LENGTH);
}
