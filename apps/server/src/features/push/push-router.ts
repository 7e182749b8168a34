export const pushRouter = {};
