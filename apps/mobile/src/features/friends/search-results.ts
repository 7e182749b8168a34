import type { Profile, UserSummary } from '@streetglow/api/contracts/profiles';

/** Matches the start of a handle or any part of a name, whatever its accents. `searchTerm` must be normalized. */
export function filterUsers<User extends UserSummary>(users: User[], searchTerm: string): User[] {
  const namePart = removeDiacritics(searchTerm);
  return users.filter(
    ({ handle, displayName }) =>
      handle.startsWith(searchTerm) || removeDiacritics(displayName.toLowerCase()).includes(namePart),
  );
}

/** `foundProfiles` may answer an earlier text, so only those that still match `prefix` are kept. */
export function mergeSearchResults(prefix: string, friends: Profile[], foundProfiles: Profile[]): Profile[] {
  const matchingFriends = filterUsers(friends, prefix);
  const friendIds = new Set(matchingFriends.map(({ id }) => id));
  const otherProfiles = foundProfiles.filter(({ id, handle }) => handle.startsWith(prefix) && !friendIds.has(id));
  return [...matchingFriends, ...otherProfiles];
}

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replaceAll(/[\u0300-\u036f]/g, '');
}
