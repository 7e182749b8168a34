export const accountDeletionRouter = {};
