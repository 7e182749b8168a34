export const loopsRouter = {};
