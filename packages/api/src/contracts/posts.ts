export const postsContract = {};
