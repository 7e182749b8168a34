export const loopsContract = {};
