import type { Profile } from '@streetglow/api/contracts/profiles';

/** `foundProfiles` may answer an earlier text, so only those that still match `prefix` are kept. */
export function mergeSearchResults(prefix: string, friends: Profile[], foundProfiles: Profile[]): Profile[] {
  const namePart = removeDiacritics(prefix);
  const matchingFriends = friends.filter(
    ({ handle, displayName }) =>
      handle.startsWith(prefix) || removeDiacritics(displayName.toLowerCase()).includes(namePart),
  );
  const friendIds = new Set(matchingFriends.map(({ id }) => id));
  const otherProfiles = foundProfiles.filter(({ id, handle }) => handle.startsWith(prefix) && !friendIds.has(id));
  return [...matchingFriends, ...otherProfiles];
}

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replaceAll(/[\u0300-\u036f]/g, '');
}
