import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { deletePrivacyZone, savePrivacyZone, updateSettings } from './account-edits.ts';
import { getAccount } from './account-queries.ts';
import { updateProfile } from './users.ts';

const procedures = authenticatedProcedures.account;

export const accountRouter = {
  getAccount: procedures.getAccount.handler(({ context: { database, userId } }) => getAccount(database, userId)),

  updateProfile: procedures.updateProfile.handler(async ({ context: { database, userId }, input }) => {
    await updateProfile(database, userId, input);
    return getAccount(database, userId);
  }),

  updateSettings: procedures.updateSettings.handler(async ({ context: { database, userId }, input }) => {
    await updateSettings(database, userId, input);
    return getAccount(database, userId);
  }),

  savePrivacyZone: procedures.savePrivacyZone.handler(async ({ context: { database, userId }, input }) => {
    await savePrivacyZone(database, userId, input);
    return getAccount(database, userId);
  }),

  deletePrivacyZone: procedures.deletePrivacyZone.handler(async ({ context: { database, userId }, input }) => {
    await deletePrivacyZone(database, userId, input);
    return getAccount(database, userId);
  }),
};
