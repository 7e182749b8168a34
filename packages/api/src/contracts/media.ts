export const mediaContract = {};
