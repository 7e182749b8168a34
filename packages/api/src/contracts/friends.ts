export const friendsContract = {};
