export function getFirstName({ displayName }: { displayName: string }): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}
