import { MAX_POINT_COUNT } from '@streetglow/api/contracts/activities';
import { BYTES_PER_GIGABYTE } from '@streetglow/api/contracts/imports';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Applies before and after decompression. A 48-hour TCX file at 1 Hz with every sensor has about 130 MB. */
export const MAX_ACTIVITY_FILE_BYTES = 150 * BYTES_PER_MEGABYTE;
/** FIT is decoded in one piece. A 48-hour file at 1 Hz with every sensor has about 15 MB. */
export const MAX_FIT_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
/** Watches write up to five messages a second, which is 864,000 in 48 hours. */
export const MAX_FIT_MESSAGE_COUNT = 1_500_000;
/** Applies to Strava's activities.csv and to activities.json, which take about 1 KB per activity. */
export const MAX_ACTIVITY_LIST_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_STRAVA_CSV_ROW_COUNT = 50_000;
export const MAX_SAMPLE_COUNT = MAX_POINT_COUNT;

/** Counts every entry of a ZIP archive, photos included. */
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;
/** The names, extra fields and comments of all entries, which are held in memory. */
export const MAX_ARCHIVE_DIRECTORY_BYTES = 25 * BYTES_PER_MEGABYTE;
/** Counts only the activity files, because no other entry is expanded. */
export const MAX_ARCHIVE_EXPANDED_BYTES = 20 * BYTES_PER_GIGABYTE;
