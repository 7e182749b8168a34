import { expect, it } from 'vitest';
import { getInitials } from './avatar-placeholder.ts';

it.each([
  ['Sam Vidal', 'SV'],
  ['lucía', 'L'],
  ['  Ana  María de la Cruz ', 'AC'],
  ['🏃 Runner', '🏃R'],
  ['', ''],
])('abbreviates %j to %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
