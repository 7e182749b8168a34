import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { createTestPost } from '../apps/server/test/test-posts.ts';
import { readZipFile } from '../apps/server/test/zip-files.ts';
import { test } from './support/fixtures.ts';
import { uploadActivity } from './support/routes.ts';

test('acceptance 10: the share sheet offers a ZIP file with the JSON files and two GPX files', async ({
  user,
  openPhone,
}) => {
  await uploadActivity(user);
  await uploadActivity(user, { startedAt: Date.now() - 3 * DAY_MS });
  await createTestPost(user, { text: 'Water fountain', createdAt: Date.now() });
  const phone = await openPhone(user, { path: '/account' });

  await phone.page.getByRole('button', { name: 'Export my data' }).click();
  await phone.page.getByRole('button', { name: 'Export', exact: true }).click();
  const { fileName, bytes } = await phone.saveSharedFile();

  const files = await readZipFile(bytes);
  expect(fileName).toMatch(/^streetglow-.+\.zip$/);
  expect(Object.keys(files).filter((path) => path.endsWith('.gpx'))).toHaveLength(2);
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['profile.json', 'zones.json', 'friends.json', 'messages.json']),
  );
  expect(JSON.parse(String(files['activities.json']))).toHaveLength(2);
  expect(JSON.parse(String(files['posts.json']))).toMatchObject([{ text: 'Water fountain' }]);
});
