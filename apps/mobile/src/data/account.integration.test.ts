import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@streetglow/core/clock';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../server/test/test-server.ts';
import { createTestUser } from '../../../server/test/test-users.ts';
import { createConnectedPhone } from '../../test/connected-phone.ts';
import { downloadAccount, getAccount, getTrimSettings, savePrivacyZone, updateSetting } from './account.ts';

const server = await startTestServer();

const zone = { id: randomUUID(), kind: 'home', lat: 51.3, lon: 12.4, radiusMeters: 400 };

it('trims with a zone that was added offline', async () => {
  const phone = await createConnectedPhone(server, await createTestUser(server));
  phone.platform.connectivity.setOnline(false);

  savePrivacyZone(phone, zone);

  expect(getTrimSettings(phone).zones).toEqual([zone]);
});

it("brings a zone to the user's other phone", async () => {
  const user = await createTestUser(server);
  const [phone, otherPhone] = [await createConnectedPhone(server, user), await createConnectedPhone(server, user)];
  savePrivacyZone(phone, zone);
  await phone.uploadQueue.processUploads();

  await downloadAccount(otherPhone);

  expect(getAccount(otherPhone).zones).toEqual([zone]);
});

it('applies an edit that was made after the clock was set back', async () => {
  const phone = await createConnectedPhone(server, await createTestUser(server));
  updateSetting(phone, 'hideEnds', false);
  await phone.uploadQueue.processUploads();
  phone.platform.clock.advanceTime(-DAY_MS);

  updateSetting(phone, 'hideEnds', true);
  await phone.uploadQueue.processUploads();

  expect((await phone.api.account.getAccount()).settings.hideEnds).toBe(true);
});
