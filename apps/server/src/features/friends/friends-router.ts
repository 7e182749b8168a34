export const friendsRouter = {};
