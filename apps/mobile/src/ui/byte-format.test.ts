import { expect, it } from 'vitest';
import { formatByteCount } from './byte-format.ts';

it.each([
  [0, '0 KB'],
  [200, '1 KB'],
  [12_340_000, '12.3 MB'],
  [2_500_000_000, '2.50 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
