import { describe, expect, it } from 'vitest';
import { createLogger, createWorkerLogger } from './logger.ts';

const logLines: string[] = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });

describe.each([
  ['an e-mail address', 'sam@example.com', '550 5.1.1 <sam@example.com>: Recipient address rejected'],
  ['a coordinate', '51.33512', 'no tile contains lat 51.33512'],
  ['a quoted value', 'Easy 5k', 'invalid input syntax for type uuid: "Easy 5k"'],
  ['a query string', 'q=Rambla', 'request to /places?q=Rambla failed'],
  ['a sign-in code', '482913', '554 rejected subject 482913 is your Streetglow code'],
  ['a token', '0f'.repeat(32), `request to /3/device/${'0f'.repeat(32)} failed`],
])('%s in an error message', (_description, value, message) => {
  const error = new Error(message);

  it('is redacted', () => {
    logger.error({ err: new Error(message, { cause: error }) });

    expect(logLines.at(-1)).not.toContain(value);
  });

  it('is redacted from the report of a failed job', () => {
    createWorkerLogger(logger).error(`Failed task 1 with error '${message}':\n${error.stack}`, { error });

    expect(logLines.at(-1)).not.toContain(value);
  });
});

it('keeps the code, message and stack frames of an error without user data', () => {
  logger.error({ err: Object.assign(new Error('connect ECONNREFUSED 127.0.0.1:5432'), { code: 'ECONNREFUSED' }) });

  expect(JSON.parse(logLines.at(-1)!).err).toMatchObject({
    code: 'ECONNREFUSED',
    message: 'connect ECONNREFUSED 127.0.0.1:5432',
    stackFrames: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});
