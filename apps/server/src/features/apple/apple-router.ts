export const appleRouter = {};
