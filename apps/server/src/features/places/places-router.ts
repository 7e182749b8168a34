export const placesRouter = {};
