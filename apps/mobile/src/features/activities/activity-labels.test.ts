import { expect, it } from 'vitest';
import { formatPaceOrSpeed, getActivityTitle } from './activity-labels.ts';

const activity = { title: null, type: 'run', startedAt: Date.parse('2027-01-09T12:00:00Z'), timeZone: 'UTC' } as const;

it.each([
  ['-09:00', 'Night run'],
  ['America/New_York', 'Morning run'],
  ['UTC', 'Lunch run'],
  ['+02:00', 'Afternoon run'],
  ['+06:00', 'Evening run'],
  ['Asia/Tokyo', 'Night run'],
])('names a run at noon UTC in the time zone %s "%s"', (timeZone, expectedTitle) => {
  expect(getActivityTitle({ ...activity, timeZone })).toBe(expectedTitle);
});

it('prefers the title that the user entered', () => {
  expect(getActivityTitle({ ...activity, title: 'Park loop' })).toBe('Park loop');
});

it.each([
  ['run', { value: '3:20', unit: '/km' }],
  ['ride', { value: '18.0', unit: 'km/h' }],
] as const)('formats 5 m/s for a %s', (type, expectedMeasurement) => {
  expect(formatPaceOrSpeed(type, 5, 'metric')).toEqual(expectedMeasurement);
});
