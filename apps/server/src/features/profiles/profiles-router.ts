export const profilesRouter = {};
