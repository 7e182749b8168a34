import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { NewReport } from '@streetglow/api/contracts/reports';
import { CLOSE_CODES } from '@streetglow/api/realtime';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { collectEvents, createUserPair, getRelationship } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket } from '../../../test/test-socket.ts';
import type { TestUser } from '../../../test/test-users.ts';
import { signInUser } from '../auth/sessions.ts';
import { getPost } from '../posts/post-queries.ts';
import { parseModerationCommand, runModerationCommand } from './moderation-command.ts';
import { getReport, listOpenReports } from './report-queries.ts';

const server = await startTestServer();
const { context, database } = server;

let reporter: TestUser;
let author: TestUser;

beforeEach(async () => {
  await database.deleteFrom('reports').execute();
  [reporter, author] = await createUserPair(server);
  await createFriendship(reporter, author);
});

function runModeration(...commandArguments: (string | number)[]) {
  return runModerationCommand(context, parseModerationCommand(commandArguments.map(String)));
}

/** Returns the report's id. */
async function createTestReport(overrides: Partial<NewReport> = {}) {
  await reporter.api.reports.create({ targetKind: 'user', targetId: author.id, reason: 'spam', ...overrides });
  return (await listOpenReports(database)).at(-1)!.id;
}

it('runs as a process with nothing but DATABASE_URL', async () => {
  const scriptPath = path.join(import.meta.dirname, '../../commands/moderate.ts');

  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, 'list'], {
    env: { DATABASE_URL: context.databaseUrl },
  });

  expect(stdout).toBe('No open reports.\n');
});

it.each([
  [[], 'Usage:'],
  [['ban', '1'], 'Usage:'],
  [['remove'], 'Usage:'],
  [['remove', '1', '2'], 'Usage:'],
  [['suspend', 'abc'], 'received "abc"'],
])('refuses the arguments %j', (commandArguments, expectedMessage) => {
  expect(() => parseModerationCommand(commandArguments)).toThrow(expectedMessage);
});

it('names a report that does not exist', async () => {
  await expect(runModeration('remove', 999_999)).rejects.toThrow('Report 999999 does not exist');
});

describe('list', () => {
  it('escapes terminal codes, line breaks and direction overrides in user text', async () => {
    await createTestReport({ details: '\u001b[2J\u009b\nReport 9\u202e é🔥' });

    expect(await runModeration('list')).toContain(String.raw`"\u001b[2J\u{9b}\nReport 9\u{202e}` + ' é🔥"');
  });

  it('gives the path of a reported photo', async () => {
    const post = await createTestPost(author, { photoKey: await uploadTestPhoto(author) });
    await createTestReport({ targetKind: 'post', targetId: post.id });

    const [, relativePath] = /Photo: +(\S+\.jpg)/.exec(await runModeration('list'))!;

    expect(existsSync(path.join(context.settings.mediaDirectory, relativePath!))).toBe(true);
  });
});

it.each(['dismiss', 'remove', 'suspend'])('%s closes the report and erases its text', async (action) => {
  const reportId = await createTestReport({ details: 'Private details' });

  await runModeration(action, reportId);

  expect(await getReport(database, reportId)).toMatchObject({ isOpen: false, targetText: null, details: null });
});

describe('remove', () => {
  it('deletes a post, also of a suspended author', async () => {
    const post = await createTestPost(author);
    const reportId = await createTestReport({ targetKind: 'post', targetId: post.id });
    await runModeration('suspend', reportId);

    await runModeration('remove', reportId);

    await expect(getPost(database, author.id, post.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('deletes the body of a message and keeps its thread', async () => {
    const { id } = await sendTestMessage(author, reporter);

    await runModeration('remove', await createTestReport({ targetKind: 'message', targetId: id }));

    const { threads } = await reporter.api.messages.listThreads({ category: 'accepted' });
    expect(threads).toMatchObject([{ lastMessage: { id, body: null } }]);
  });

  it('resets the name, the handle and the avatar of a user', async () => {
    await author.api.media.setAvatar({ key: await uploadTestPhoto(author) });

    await runModeration('remove', await createTestReport());

    expect(await author.api.account.getAccount()).toMatchObject({
      displayName: 'Runner',
      handle: expect.stringMatching(/^runner_\w{12}$/),
      avatarKey: null,
    });
  });
});

describe('suspend', () => {
  it("revokes the user's sessions", async () => {
    await runModeration('suspend', await createTestReport());

    await expect(author.api.account.getAccount()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('refuses a new sign-in', async () => {
    await runModeration('suspend', await createTestReport());

    await expect(signInUser(context, author.id)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it("closes the user's sockets", async () => {
    const { closeCode } = await connectTestSocket(server, author);

    await runModeration('suspend', await createTestReport());

    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it("hides the user's profile", async () => {
    await runModeration('suspend', await createTestReport());

    await expect(getRelationship(reporter, author)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it("hides the user's posts", async () => {
    const post = await createTestPost(author, { visibility: 'everyone' });

    await runModeration('suspend', await createTestReport());

    await expect(getPost(database, reporter.id, post.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it("hides the user's messages", async () => {
    await sendTestMessage(author, reporter);

    await runModeration('suspend', await createTestReport());

    expect(await reporter.api.messages.findThread({ userId: author.id })).toEqual({ thread: null });
  });

  it("tells friends' apps to drop the user", async () => {
    const reportId = await createTestReport();

    const events = await collectEvents(server, reporter, () => runModeration('suspend', reportId));

    expect(events).toEqual([{ type: 'relationshipChanged', userId: author.id }]);
  });
});

describe('reinstate', () => {
  it('restores a suspended user with their friendships', async () => {
    await runModeration('suspend', await createTestReport());

    await runModeration('reinstate', `@${author.handle.toUpperCase()}`);

    expect(await getRelationship(reporter, author)).toBe('friend');
  });

  it('refuses a handle that is not suspended', async () => {
    await expect(runModeration('reinstate', author.handle)).rejects.toThrow('No suspended account');
  });
});
