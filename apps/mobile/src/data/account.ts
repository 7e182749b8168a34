import type { Account, Settings } from '@streetglow/api/contracts/account';
import type { PrivacyZone, TrimSettings } from '@streetglow/core/privacy';
import type { UnitSystem } from '@streetglow/core/units';
import { computeEditTime } from './edit-time.ts';
import { notifyLocalChange, useLocalData } from './local-data.ts';
import type { UserServices } from './services.ts';
import { enqueueUpload, listUploads, type UploadHandler } from './uploads.ts';

type AccountChange =
  | { action: 'updateSettings'; settings: Partial<Settings> }
  | { action: 'saveZone'; zone: PrivacyZone }
  | { action: 'deleteZone'; zoneId: string };

type AccountEdit = AccountChange & { editedAt: number };

export const accountEditHandler: UploadHandler<AccountEdit> = {
  kind: 'accountEdit',
  async sendItem(services, edit) {
    storeAccount(services, await sendEdit(services, edit));
  },
};

/** Returns the server's last copy with the pending edits applied, so an edit takes effect at once, also offline. */
export function getAccount(services: UserServices): Account {
  const pendingEdits = listUploads(services, accountEditHandler).map(({ payload }) => payload);
  const storedAccount: Account = JSON.parse(readAccountJson(services));
  return {
    ...pendingEdits.reduce(applyChange, storedAccount),
    lastEditedAt: Math.max(storedAccount.lastEditedAt, ...pendingEdits.map(({ editedAt }) => editedAt)),
  };
}

export function getTrimSettings(services: UserServices): TrimSettings {
  const { zones, offsetSecret, settings } = getAccount(services);
  return { zones, offsetSecret, hideEnds: settings.hideEnds, endTrimMeters: settings.endTrimMeters };
}

export function getUnitSystem(services: UserServices): UnitSystem {
  return getAccount(services).settings.unitSystem ?? services.platform.locale.getUnitSystem();
}

export function useAccount(): Account {
  return useLocalData('account', getAccount);
}

export function useTrimSettings(): TrimSettings {
  return useLocalData('account', getTrimSettings);
}

export function useUnitSystem(): UnitSystem {
  return useLocalData('account', getUnitSystem);
}

export function updateSetting<Name extends keyof Settings>(
  services: UserServices,
  name: Name,
  value: Settings[Name],
): void {
  enqueueEdit(services, name, { action: 'updateSettings', settings: { [name]: value } });
}

export function savePrivacyZone(services: UserServices, zone: PrivacyZone): void {
  enqueueEdit(services, zone.id, { action: 'saveZone', zone });
}

export function deletePrivacyZone(services: UserServices, zoneId: string): void {
  enqueueEdit(services, zoneId, { action: 'deleteZone', zoneId });
}

/** Stores an account that the server returned. */
export function storeAccount(services: UserServices, account: Account): void {
  services.platform.database.runStatement('update accounts set account_json = ? where user_id = ?', [
    JSON.stringify(account),
    account.id,
  ]);
  notifyLocalChange(services, 'account');
}

/** Picks up edits from the user's other phones. */
export async function downloadAccount(services: UserServices): Promise<void> {
  const jsonBeforeRequest = readAccountJson(services);
  const account = await services.api.account.getAccount();
  // An edit that was confirmed during the request is newer than this response.
  if (readAccountJson(services) === jsonBeforeRequest) storeAccount(services, account);
}

function readAccountJson({ platform, userId }: UserServices): string {
  const row = platform.database.getFirstRow<{ json: string }>(
    'select account_json as json from accounts where user_id = ?',
    [userId],
  );
  if (!row) throw new Error(`no local account has the id ${userId}`);
  return row.json;
}

function enqueueEdit(services: UserServices, itemId: string, change: AccountChange): void {
  const editedAt = computeEditTime(services, getAccount(services).lastEditedAt);
  enqueueUpload(services, accountEditHandler, { itemId, payload: { ...change, editedAt } });
  notifyLocalChange(services, 'account');
}

function applyChange(account: Account, change: AccountChange): Account {
  switch (change.action) {
    case 'updateSettings':
      return { ...account, settings: { ...account.settings, ...change.settings } };
    case 'saveZone':
      return { ...account, zones: [...account.zones.filter(({ id }) => id !== change.zone.id), change.zone] };
    case 'deleteZone':
      return { ...account, zones: account.zones.filter(({ id }) => id !== change.zoneId) };
  }
}

function sendEdit({ api }: UserServices, edit: AccountEdit): Promise<Account> {
  const { editedAt } = edit;
  switch (edit.action) {
    case 'updateSettings':
      return api.account.updateSettings({ settings: edit.settings, editedAt });
    case 'saveZone':
      return api.account.savePrivacyZone({ ...edit.zone, editedAt });
    case 'deleteZone':
      return api.account.deletePrivacyZone({ id: edit.zoneId, editedAt });
  }
}
