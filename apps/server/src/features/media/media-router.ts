export const mediaRouter = {};
