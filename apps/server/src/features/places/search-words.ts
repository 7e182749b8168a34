import anyAscii from 'any-ascii';

/** Scripts without spaces. Each character becomes a word, so any part of a name matches. */
const UNSPACED_SCRIPT_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;
/** Bounds index entries, which PostgreSQL limits to about 2,700 bytes. */
const MAX_WORD_LENGTH = 40;
const MAX_WORD_COUNT = 24;

/** Transliterates `text` from any script into words of `[a-z0-9]`, which removes case, accents and ß. */
export function splitSearchWords(text: string): string[] {
  const asciiText = anyAscii(text.normalize('NFKC').replace(UNSPACED_SCRIPT_PATTERN, ' $& '));
  const words =
    asciiText
      .toLowerCase()
      .replace(/['`]/g, '')
      .match(/[a-z\d]+/g) ?? [];
  return words.slice(0, MAX_WORD_COUNT).map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** True for a house number such as `12` or `12a`, and for a numeric postcode. */
export function isNumberWord(word: string): boolean {
  return /^\d+[a-z]?$/.test(word);
}
