export const messagesRouter = {};
