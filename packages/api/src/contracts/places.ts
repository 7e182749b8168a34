export const MAX_PLACE_QUERY_CHARACTERS = 120;

export const placesContract = {};
