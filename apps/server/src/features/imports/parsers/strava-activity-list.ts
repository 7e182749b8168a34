import { CsvError, parse } from 'csv-parse/sync';
import { ActivityFileError } from './activity-file-error.ts';
import type { ActivityLabels } from './imported-activity.ts';
import { MAX_ACTIVITY_LIST_BYTES, MAX_STRAVA_CSV_ROW_COUNT } from './limits.ts';

// Header names are localized and repeated, and the column count changes between exports. The first four columns are
// always id, date, title and type, and the file column is recognized by its values.
const ID_COLUMN_INDEX = 0;
const TITLE_COLUMN_INDEX = 2;
const TYPE_COLUMN_INDEX = 3;
const ID_PATTERN = /^\s*\d+\s*$/;
const FILE_PATH_PATTERN = /^activities\/[^/]+\.(gpx|fit|tcx)(\.gz)?$/i;

function parseRows(bytes: Uint8Array): string[][] {
  try {
    return parse(new TextDecoder().decode(bytes), {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      to: MAX_STRAVA_CSV_ROW_COUNT + 1,
    });
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    throw new ActivityFileError('malformed_activity_list', `CSV parsing failed with ${cause.code}`);
  }
}

/** Parses Strava's activities.csv into labels by archive path, such as `activities/123.fit.gz`. */
export function parseStravaActivityList(bytes: Uint8Array): Map<string, ActivityLabels> {
  if (bytes.length > MAX_ACTIVITY_LIST_BYTES) {
    const message = `byteCount must be at most ${MAX_ACTIVITY_LIST_BYTES}, received ${bytes.length}`;
    throw new ActivityFileError('malformed_activity_list', message);
  }
  const rows = parseRows(bytes);
  if (rows.length > MAX_STRAVA_CSV_ROW_COUNT) {
    throw new ActivityFileError('malformed_activity_list', `file has more than ${MAX_STRAVA_CSV_ROW_COUNT} rows`);
  }
  const activityRows = rows.filter((row) => ID_PATTERN.test(row[ID_COLUMN_INDEX] ?? ''));
  if (rows.length > 1 && activityRows.length === 0) {
    throw new ActivityFileError('malformed_activity_list', `none of ${rows.length} rows starts with an activity id`);
  }

  const labelsByPath = new Map<string, ActivityLabels>();
  for (const row of activityRows) {
    const cells = row.map((cell) => cell.trim());
    // The file column follows every free-text column, and is empty for a manual entry.
    const path = cells.slice(TYPE_COLUMN_INDEX + 1).findLast((cell) => FILE_PATH_PATTERN.test(cell));
    if (path) labelsByPath.set(path, { title: cells[TITLE_COLUMN_INDEX], sportName: cells[TYPE_COLUMN_INDEX] });
  }
  return labelsByPath;
}
