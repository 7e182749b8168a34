import { avatarColors } from './tokens.ts';

/** Returns the first code points of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns the same colour for the same `userId` on every device. */
export function getAvatarColor(userId: string): string {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length]!;
}
