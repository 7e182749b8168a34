export const postsRouter = {};
