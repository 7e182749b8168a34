export const liveContract = {};
