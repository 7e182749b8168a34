import { describe, expect, it } from 'vitest';
import { emailSchema } from './contracts/auth.ts';
import { createTextSchema, type } from './schema.ts';

describe('type', () => {
  it('deletes undeclared keys at every depth', () => {
    const authorSchema = type({ name: 'string' }).merge({ id: 'number' }).partial();
    const schema = type({ authors: authorSchema.array(), place: { city: 'string' } });

    const result = schema({ authors: [{ name: 'Sam', email: 'x' }], place: { city: 'Oslo', lat: 1 }, secret: 'x' });

    expect(result).toEqual({ authors: [{ name: 'Sam' }], place: { city: 'Oslo' } });
  });
});

describe('createTextSchema', () => {
  it.each(['abc', '🏃🏃🏃', 'ركض', 'a\nb'])('accepts %j at a limit of 3', (text) => {
    expect(createTextSchema(3).assert(text)).toBe(text);
  });

  it.each(['abcd', 'a\0', '\ud83c'])('rejects %j at a limit of 3', (text) => {
    expect(createTextSchema(3).allows(text)).toBe(false);
  });
});

describe('emailSchema', () => {
  it.each([
    [' Sam@Example.COM ', 'sam@example.com'],
    ["o'brien+run@example.co.uk", "o'brien+run@example.co.uk"],
    ['jo@müller.example', 'jo@müller.example'],
  ])('normalizes %j to %j', (input, expected) => {
    expect(emailSchema.assert(input)).toBe(expected);
  });

  it.each(['sam', 'sam@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b'])('rejects %j', (input) => {
    expect(() => emailSchema.assert(input)).toThrow('must be an e-mail address');
  });
});
