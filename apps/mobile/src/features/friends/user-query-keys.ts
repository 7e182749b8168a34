export const USERS_KEY = ['users'];

/** The prefix of every query about one other user. A relationship change resets them all. */
export function getUserKey(userId: string): string[] {
  return [...USERS_KEY, userId];
}
