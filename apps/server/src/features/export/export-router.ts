export const exportRouter = {};
