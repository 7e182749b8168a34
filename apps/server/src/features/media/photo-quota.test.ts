import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestImage, sendPhotoUpload } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

it('refuses a photo of a user who has 10,000', async () => {
  const user = await createTestUser(server);
  await sql`
    insert into media (key, uploader_id, created_at)
    select gen_random_uuid(), ${user.id}, now() from generate_series(1, 10000)`.execute(server.database);

  const response = await sendPhotoUpload(user, await createTestImage().jpeg().toBuffer());

  expect(await response.json()).toMatchObject({ code: 'FORBIDDEN', message: 'a user has at most 10000 photos' });
});
