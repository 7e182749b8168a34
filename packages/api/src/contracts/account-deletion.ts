import { countSchema, defineRoute, type } from '../schema.ts';

export const DELETION_CONFIRMATION = 'DELETE';

/** Surrounding spaces are ignored, because keyboards add one after a completed word. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim() === DELETION_CONFIRMATION;
}

const contentCountsSchema = type({ activityCount: countSchema, postCount: countSchema });
export type ContentCounts = typeof contentCountsSchema.infer;

export const accountDeletionContract = {
  getContentCounts: defineRoute('GET', '/me/content-counts', 'Count what deleting the account erases').output(
    contentCountsSchema,
  ),

  deleteAccount: defineRoute('POST', '/me/deletion', 'Delete the account and all of its data').input(
    type({ confirmation: type.unit(DELETION_CONFIRMATION) }),
  ),
};
