import { describe, expect, it } from 'vitest';
import { createGpxFile, formatGpxPoints } from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';
import { analyzeImportedActivity } from './imported-activity.ts';

const RUN_FILE = createGpxFile(formatGpxPoints(), '<name>Track 1</name><type>running</type>');
const LATIN_1_FILE = Buffer.from(String(createGpxFile(formatGpxPoints(), '<name>Café</name>')), 'latin1');

describe('imported activity', () => {
  it.each([
    [1.3, 'walk'],
    [3, 'run'],
    [7, 'ride'],
  ])('without a sport and at %d m/s is a %s', async (metersPerSecond, expectedType) => {
    expect((await parseActivityFile(createGpxFile(formatGpxPoints(metersPerSecond)))).type).toBe(expectedType);
  });

  it('takes its title and type from the labels', async () => {
    const activity = await parseActivityFile(RUN_FILE, { title: 'Zur Arbeit', sportName: 'Radfahrt' });
    expect(activity).toMatchObject({ title: 'Zur Arbeit', type: 'ride' });
  });

  it("keeps the file's title and type when the labels say nothing", async () => {
    const activity = await parseActivityFile(RUN_FILE, { title: ' ', sportName: 'Koşu' });
    expect(activity).toMatchObject({ title: 'Track 1', type: 'run' });
  });

  it.each([
    { name: 'shortened to 100 characters', title: '🏃'.repeat(101), expectedTitle: '🏃'.repeat(100) },
    { name: 'stripped of control characters', title: 'Easy\r\n\0run', expectedTitle: 'Easy run' },
  ])('has its title $name', async ({ title, expectedTitle }) => {
    expect((await parseActivityFile(RUN_FILE, { title })).title).toBe(expectedTitle);
  });

  it('is rejected when its title is in Latin-1', async () => {
    await expect(parseActivityFile(LATIN_1_FILE)).rejects.toMatchObject({ code: 'not_utf8' });
  });

  it('is accepted when a label replaces its Latin-1 title', async () => {
    expect((await parseActivityFile(LATIN_1_FILE, { title: 'Café' })).title).toBe('Café');
  });

  it('is unverified when it took place in a trainer app', async () => {
    const activity = await parseActivityFile(createGpxFile(formatGpxPoints(7), '<type>VirtualRide</type>'));
    expect(analyzeImportedActivity(activity).statistics.verified).toBe(false);
  });
});
