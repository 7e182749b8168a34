export const accountDeletionContract = {};
