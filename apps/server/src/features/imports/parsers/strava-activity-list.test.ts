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

  it.each([';', '\t'])('reads a list with the delimiter %j', (delimiter) => {
    const text = 'ID|Date|Name|Type|Filename\n1,2E+11|May 1, 2026|Easy, flat|Run|activities/12.gpx';

    expect(parseList(text.replaceAll('|', delimiter))).toEqual({
      'activities/12.gpx': { title: 'Easy, flat', sportName: 'Run' },
    });
  });

  it('reads the list of an account without activities', () => {
    expect(parseList(HEADER)).toEqual({});
  });

  it.each([
    { name: 'an unclosed quote', text: `${HEADER}\n11,"May 1` },
    { name: 'no title column', text: 'ID,Date,Type,Description,Filename\n11,May 1,Run,Windy,activities/12.gpx' },
    { name: 'an unknown delimiter', text: 'ID|Date|Name|Type|Filename\n11|May 1|Easy|Run|activities/12.gpx' },
  ])('rejects a list with $name', ({ text }) => {
    expect(() => parseList(text)).toThrow(expect.objectContaining({ code: 'malformed_activity_list' }));
  });

  it('rejects a list with more rows than the limit', () => {
    expect(() => parseList('11\n'.repeat(50_001))).toThrow(
      expect.objectContaining({ code: 'activity_list_too_large' }),
    );
  });

  it('rejects a list in Latin-1', () => {
    const bytes = Buffer.from(`${HEADER}\n11,May 1,Café,Run,,5,activities/12.gpx`, 'latin1');

    expect(() => parseStravaActivityList(bytes)).toThrow(expect.objectContaining({ code: 'not_utf8' }));
  });
});
