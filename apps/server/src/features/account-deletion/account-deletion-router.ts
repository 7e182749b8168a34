import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { deleteAccount } from './account-deletion.ts';
import { countUserContent } from './content-counts.ts';

const procedures = authenticatedProcedures.accountDeletion;

export const accountDeletionRouter = {
  getContentCounts: procedures.getContentCounts.handler(({ context: { database, userId } }) =>
    countUserContent(database, userId),
  ),

  deleteAccount: procedures.deleteAccount.handler(({ context }) => deleteAccount(context, context.userId)),
};
