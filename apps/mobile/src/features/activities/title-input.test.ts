import { expect, it } from 'vitest';
import { findTitleError, normalizeTitle } from './title-input.ts';

it('treats blank text as no title', () => {
  expect(normalizeTitle('  ')).toBeNull();
});

it('counts an emoji as one character', () => {
  expect(findTitleError('🏃'.repeat(100))).toBeNull();
});

it('says by how much a title is too long', () => {
  expect(findTitleError('a'.repeat(103))).toBe('Use at most 100 characters. This is 3 too many.');
});

it.each(['a\0b', 'a\ud83c'])('rejects the text %j, which the server cannot store', (title) => {
  expect(findTitleError(title)).toBe('This title has a character that can’t be saved.');
});
