import { CsvError, parse } from 'csv-parse/sync';
import { ActivityFileError } from './activity-file-error.ts';
import type { ActivityLabels } from './imported-activity.ts';
import { MAX_STRAVA_CSV_ROW_COUNT } from './limits.ts';

// Header names are localized and repeated, and the column count changes between exports. The first four columns are
// always id, date, title and type, and the file column is recognized by its values.
const TITLE_COLUMN_INDEX = 2;
const TYPE_COLUMN_INDEX = 3;
/** "Type" in the languages of Strava's export. */
const TYPE_HEADER_PATTERN = /typ|tipo|(?:^|s)art$|jenis|тип|タイプ|[类類]型/iu;
const FILE_PATH_PATTERN = /^activities\/[^/]+\.(gpx|fit|tcx)(\.gz)?$/i;

/** A spreadsheet saves with the delimiter of its locale. The first header name contains none of these. */
const DELIMITER_PATTERN = /[,;\t]/;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ActivityFileError('not_utf8', 'file is not valid UTF-8', { cause });
  }
}

function parseRows(text: string): string[][] {
  try {
    return parse(text, {
      delimiter: DELIMITER_PATTERN.exec(text)?.[0],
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

function assertColumnOrder(headerNames: string[]): void {
  const typeIndex = headerNames.findIndex((name) => TYPE_HEADER_PATTERN.test(name));
  const isTypeMisplaced = typeIndex !== -1 && typeIndex !== TYPE_COLUMN_INDEX;
  if (isTypeMisplaced || headerNames.length <= TYPE_COLUMN_INDEX) {
    throw new ActivityFileError('malformed_activity_list', `the type column must have index ${TYPE_COLUMN_INDEX}`);
  }
}

/** Parses Strava's activities.csv into labels by archive path, such as `activities/123.fit.gz`. */
export function parseStravaActivityList(bytes: Uint8Array): Map<string, ActivityLabels> {
  const rows = parseRows(decodeText(bytes));
  if (rows.length > MAX_STRAVA_CSV_ROW_COUNT) {
    throw new ActivityFileError('activity_list_too_large', `file has more than ${MAX_STRAVA_CSV_ROW_COUNT} rows`);
  }
  assertColumnOrder(rows[0] ?? []);

  const labelsByPath = new Map<string, ActivityLabels>();
  for (const row of rows) {
    const cells = row.map((cell) => cell.trim());
    // The file column follows every free-text column, and is empty for a manual entry.
    const path = cells.slice(TYPE_COLUMN_INDEX + 1).findLast((cell) => FILE_PATH_PATTERN.test(cell));
    if (path) labelsByPath.set(path, { title: cells[TITLE_COLUMN_INDEX], sportName: cells[TYPE_COLUMN_INDEX] });
  }
  return labelsByPath;
}
