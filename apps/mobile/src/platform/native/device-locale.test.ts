import { expect, it, jest } from '@jest/globals';
import { deviceLocale } from './device-locale.ts';

const mockGetLocale = jest.fn();
const mockGetCalendar = jest.fn();
jest.mock('expo-localization', () => ({
  getLocales: () => [mockGetLocale()],
  getCalendars: () => [mockGetCalendar()],
}));

it.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %p to %s units', (measurementSystem, expectedUnitSystem) => {
  mockGetLocale.mockReturnValue({ measurementSystem });

  expect(deviceLocale.getUnitSystem()).toBe(expectedUnitSystem);
});

it.each([
  ['America/Montevideo', 'America/Montevideo'],
  [null, 'UTC'],
])('maps the time zone %p to %s', (timeZone, expectedTimeZone) => {
  mockGetCalendar.mockReturnValue({ timeZone });

  expect(deviceLocale.getTimeZone()).toBe(expectedTimeZone);
});
