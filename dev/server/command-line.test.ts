import { expect, it } from 'vitest';
import { parseLanAddress } from './command-line.ts';

it('returns null without arguments', () => {
  expect(parseLanAddress([])).toBeNull();
});

it.each(['--host 192.168.1.20', '--host=192.168.1.20'])('returns the address of %s', (commandLine) => {
  expect(parseLanAddress(commandLine.split(' '))).toBe('192.168.1.20');
});

it.each(['--host', '--host 0.0.0.0', '--host laptop', '--lan'])('rejects %s', (commandLine) => {
  expect(() => parseLanAddress(commandLine.split(' '))).toThrow(`received "${commandLine}"`);
});
