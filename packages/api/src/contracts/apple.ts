export const appleContract = {};
