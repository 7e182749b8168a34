import { MAX_TITLE_CHARACTERS } from '@streetglow/api/contracts/activities';
import { countCharacters, createTextSchema } from '@streetglow/api/schema';

const titleSchema = createTextSchema(MAX_TITLE_CHARACTERS);

/** Returns null for blank text, which selects the default title. */
export function normalizeTitle(text: string): string | null {
  return text.trim() || null;
}

/** Returns the message for a title that the server would reject. */
export function findTitleError(title: string | null): string | null {
  if (title === null) return null;
  const excessCount = countCharacters(title) - MAX_TITLE_CHARACTERS;
  if (excessCount > 0) return `Use at most ${MAX_TITLE_CHARACTERS} characters. This is ${excessCount} too many.`;
  return titleSchema.allows(title) ? null : 'This title has a character that can’t be saved.';
}
