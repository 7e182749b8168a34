import { readdir } from 'node:fs/promises';
import { MEDIA_SIZES } from '@streetglow/api/contracts/media';
import { beforeAll, describe, expect, it } from 'vitest';
import { filterRows, findNewRows, readDatabaseSnapshot } from '../../../test/database-snapshot.ts';
import { populateAccount } from '../../../test/populate-account.ts';
import { startAppleTestServer } from '../../../test/test-apple.ts';
import {
  allocateLocation,
  findSegmentAt,
  importStreet,
  runNightlyRecompute,
  uploadActivitiesThrough,
} from '../../../test/test-glow.ts';
import { createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { computeKeyedHash } from '../../infrastructure/keyed-hash.ts';

/** Every other table must receive a row in `populateAccount`. */
const TABLES_WITHOUT_USER_DATA = [
  'graphile_worker._private_job_queues',
  'graphile_worker._private_known_crontabs',
  'graphile_worker._private_tasks',
  'graphile_worker.migrations',
  'public.apple_nonces',
  'public.kysely_migration',
  'public.kysely_migration_lock',
  'public.place_vocabulary',
  'public.place_words',
  'public.places',
  'public.regions',
  'public.stale_glow_tiles',
  'public.street_records',
  'public.street_tiles',
  'public.worker_heartbeats',
];

const server = await startAppleTestServer();
const { pool, settings } = server.context;

async function listMediaFiles() {
  const entries = await readdir(settings.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

// Two other users have run a street and an unmapped trail, so the account is the third user, who makes both glow.
const streetCenter = allocateLocation();
const trailCenter = allocateLocation();
await importStreet(server, streetCenter);
const [streetUpload] = await uploadActivitiesThrough(server, streetCenter, 2);
const [trailUpload] = await uploadActivitiesThrough(server, trailCenter, 2);
const friend = await createTestUser(server);
const stranger = await createTestUser(server);
const blockedUser = await createTestUser(server);
await friend.api.push.registerDeviceToken({ token: 'friend-token', provider: 'fcm' });
await createTestPost(friend, { photoKey: await uploadTestPhoto(friend) });
await runNightlyRecompute(server);
const baseline = await readDatabaseSnapshot(pool);
const baselineFiles = await listMediaFiles();

const user = await createTestUser(server, { displayName: 'Deleted Runner' });
const appleSubject = '001234.deleted';
const routes = [streetUpload!.route, trailUpload!.route];
await populateAccount(server, { user, friend, stranger, blockedUser, appleSubject, routes });

describe('before the deletion', () => {
  it('has a row of the account in every table of user data but the tombstones', async () => {
    const snapshot = await readDatabaseSnapshot(pool);

    const newRows = findNewRows(snapshot, baseline);

    const userDataTables = Object.keys(snapshot).filter((table) => !TABLES_WITHOUT_USER_DATA.includes(table));
    expect(userDataTables.filter((table) => !newRows[table])).toEqual(['public.deleted_accounts']);
  });

  it('has three photos in every size and a pending import on disk', async () => {
    expect(await listMediaFiles()).toHaveLength(baselineFiles.length + 3 * MEDIA_SIZES.length + 1);
  });

  it.each([
    ['street', streetCenter],
    ['unmapped trail', trailCenter],
  ])('has glow on the %s', async (_name, center) => {
    expect(await findSegmentAt(friend, center)).toMatchObject({ distinctUsers90d: 3 });
  });
});

describe('after the deletion and the nightly recompute', () => {
  beforeAll(async () => {
    await user.api.accountDeletion.deleteAccount({ confirmation: 'DELETE' });
    await server.runDueJobs();
    await runNightlyRecompute(server);
  });

  it('has no new row but the tombstone and the rate limits of others', async () => {
    const newRows = findNewRows(await readDatabaseSnapshot(pool), baseline);

    expect(filterRows(newRows, (_row, table) => !TABLES_WITHOUT_USER_DATA.includes(table))).toEqual({
      'public.deleted_accounts': [expect.any(String)],
      'public.rate_limits': expect.any(Array),
    });
  });

  it.each([
    ['id', user.id],
    ['e-mail address', user.email],
    ['hashed e-mail address', computeKeyedHash(settings, user.email)],
    ['handle', user.handle],
    ['name', user.displayName],
    ['Apple subject', appleSubject],
  ])('has the %s in no column', async (_name, value) => {
    expect(filterRows(await readDatabaseSnapshot(pool), (row) => row.includes(value))).toEqual({});
  });

  it('has the hashed id in the tombstone only', async () => {
    const rows = filterRows(await readDatabaseSnapshot(pool), (row) =>
      row.includes(computeKeyedHash(settings, user.id)),
    );

    expect(Object.keys(rows)).toEqual(['public.deleted_accounts']);
  });

  it('has every row of the other users', async () => {
    expect(findNewRows(baseline, await readDatabaseSnapshot(pool))).toEqual({});
  });

  it('has only the files of the other users', async () => {
    expect(await listMediaFiles()).toEqual(baselineFiles);
  });
});
