import { describe, expect, it } from 'vitest';
import { parseStravaActivityList } from './strava-activity-list.ts';

const HEADER = 'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Distance,Filename,Distance';
const ROW = '11,"May 1, 2026, 8:00:00 AM","Café, 晨跑 ""easy""",Run,"Two\nlines",5.01,activities/12.fit.gz,5010.2';

function parseList(text: string) {
  return Object.fromEntries(parseStravaActivityList(Buffer.from(text)));
}

describe('parseStravaActivityList', () => {
  it.each([
    { name: 'repeated headers', text: `${HEADER}\n${ROW}\n` },
    { name: 'localized headers', text: `Aktivitäts-ID,Datum,Name,Art,Beschreibung,Distanz,Dateiname,Distanz\n${ROW}` },
    { name: 'a byte order mark and CRLF', text: `\ufeff${HEADER}\r\n${ROW}\r\n` },
    { name: 'a changing column count', text: `${HEADER}\n${ROW.replace('5.01', '5.01,181,false')},,,\n` },
    { name: 'a manual entry without a file', text: `${HEADER}\n${ROW}\n13,May 2,Gym,Workout,,0,,0\n` },
  ])('reads a list with $name', ({ text }) => {
    expect(parseList(text)).toEqual({ 'activities/12.fit.gz': { title: 'Café, 晨跑 "easy"', sportName: 'Run' } });
  });

  it('reads the list of an account without activities', () => {
    expect(parseList(HEADER)).toEqual({});
  });

  it.each([
    { name: 'more rows than the limit', text: '11\n'.repeat(50_001) },
    { name: 'an unclosed quote', text: `${HEADER}\n11,"May 1` },
    { name: 'another delimiter', text: 'ID;Date;Name;Type;Filename\n11;May 1;Easy;Run;activities/12.gpx' },
  ])('rejects a list with $name', ({ text }) => {
    expect(() => parseList(text)).toThrow(expect.objectContaining({ code: 'malformed_activity_list' }));
  });
});
