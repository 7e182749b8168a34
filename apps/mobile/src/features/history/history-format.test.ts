import { expect, it } from 'vitest';
import { findMonthLabel, formatTotalTime, formatWeek } from './history-format.ts';

it.each([
  [0, { value: '0', unit: 'min' }],
  [3599, { value: '1:00', unit: 'h' }],
  [7560, { value: '2:06', unit: 'h' }],
])('formats a total of %i seconds', (seconds, expectedMeasurement) => {
  expect(formatTotalTime(seconds)).toEqual(expectedMeasurement);
});

it.each([
  ['2027-01-04', 'This week'],
  ['2026-12-28', 'Last week'],
  ['2026-11-30', '30 Nov – 6 Dec'],
])('names the week of %s "%s"', (monday, expectedName) => {
  expect(formatWeek(Date.parse(monday), Date.parse('2027-01-04'), 'en-GB')).toBe(expectedName);
});

it.each([
  ['2026-12-28', 'Jan'],
  ['2027-01-04', null],
  ['2027-02-01', 'Feb'],
])('labels the week of %s with the month that begins in it', (monday, expectedLabel) => {
  expect(findMonthLabel(Date.parse(monday), 'en-GB')).toBe(expectedLabel);
});
