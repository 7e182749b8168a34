import { describe, expect, it } from 'vitest';
import { convertToLocalTime, formatAge, formatDate, formatDay, formatLongDay } from './date-format.ts';

const context = { languageTag: 'en-GB', timeZone: 'UTC', nowMs: Date.parse('2027-01-09T07:00:00Z') };

describe('convertToLocalTime', () => {
  it.each([
    ['2027-01-09T23:00:05.250Z', 'Europe/Berlin', '2027-01-10T00:00:05.250Z'],
    ['2027-03-28T00:59:00.000Z', 'Europe/Berlin', '2027-03-28T01:59:00.000Z'],
    ['2027-03-28T01:00:00.000Z', 'Europe/Berlin', '2027-03-28T03:00:00.000Z'],
    ['2027-01-01T02:00:00.000Z', 'America/Los_Angeles', '2026-12-31T18:00:00.000Z'],
    ['2027-01-09T07:00:00.000Z', '+05:45', '2027-01-09T12:45:00.000Z'],
    ['2027-01-09T07:00:00.000Z', '-03:30', '2027-01-09T03:30:00.000Z'],
  ])('converts %s in %s', (isoTime, timeZone, expectedIsoTime) => {
    expect(new Date(convertToLocalTime(Date.parse(isoTime), timeZone)).toISOString()).toBe(expectedIsoTime);
  });

  it('uses the system time zone for an unknown name', () => {
    const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

    expect(convertToLocalTime(context.nowMs, 'Europe/Unknown')).toBe(convertToLocalTime(context.nowMs, systemTimeZone));
  });
});

describe('formatDate', () => {
  it.each([
    ['en-GB', /^09:00$/],
    ['en-US', /^9:00\sAM$/],
  ])('uses the time format of %s', (languageTag, expectedPattern) => {
    expect(formatDate(context.nowMs, 'time', { ...context, languageTag, timeZone: '+02:00' })).toMatch(expectedPattern);
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-09T00:00:00Z', 'Today'],
    ['2027-01-08T23:59:59Z', 'Yesterday'],
    ['2027-01-07T23:59:59Z', '7 Jan'],
    ['2027-01-10T00:00:00Z', '10 Jan'],
    ['2026-12-31T12:00:00Z', '31 Dec 2026'],
  ])('formats %s as %s', (isoTime, expectedText) => {
    expect(formatDay(Date.parse(isoTime), context)).toBe(expectedText);
  });
});

describe('formatLongDay', () => {
  it.each([
    ['2027-01-09T06:00:00Z', /^Saturday,? 9 January$/],
    ['2026-01-09T06:00:00Z', /^Fri,? 9 January 2026$/],
  ])('includes the year of %s only when it is not the current one', (isoTime, expectedPattern) => {
    expect(formatLongDay(Date.parse(isoTime), context)).toMatch(expectedPattern);
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-09T07:05:00Z', 'Just now'],
    ['2027-01-09T06:59:01Z', 'Just now'],
    ['2027-01-09T06:48:00Z', '12 min ago'],
    ['2027-01-09T06:00:00Z', '1 h ago'],
    ['2027-01-08T07:00:00Z', '1 day ago'],
    ['2027-01-02T07:00:01Z', '6 days ago'],
    ['2027-01-02T07:00:00Z', '2 Jan'],
  ])('formats %s as %s', (isoTime, expectedText) => {
    expect(formatAge(Date.parse(isoTime), context)).toBe(expectedText);
  });
});
