import { BYTES_PER_GIGABYTE } from '@streetglow/api/contracts/imports';
import {
  BYTES_PER_MEGABYTE,
  MAX_ACTIVITY_FILE_BYTES,
  MAX_ACTIVITY_LIST_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ARCHIVE_EXPANDED_BYTES,
  MAX_FIT_FILE_BYTES,
  MAX_SAMPLE_COUNT,
  MAX_STRAVA_CSV_ROW_COUNT,
} from './limits.ts';

const USER_MESSAGES = {
  unsupported_format:
    'This is not a GPX, FIT or TCX file that Streetglow can read. Export it again in one of those formats, with any text as UTF-8.',
  malformed_file: 'This file is damaged or incomplete. Export it again and try once more.',
  not_utf8: 'This file’s text is not in UTF-8, so some letters can’t be read. Save it as UTF-8 and try again.',
  file_too_large: `This file is too large. The limit is ${MAX_ACTIVITY_FILE_BYTES / BYTES_PER_MEGABYTE} MB unpacked, or ${MAX_FIT_FILE_BYTES / BYTES_PER_MEGABYTE} MB for a FIT file.`,
  too_many_points: `This file has more than ${MAX_SAMPLE_COUNT.toLocaleString('en-US')} points. Split it into separate activities.`,
  no_timestamps: 'This file has no timestamps, so it looks like a planned route rather than a recorded activity.',
  planned_route: 'This file holds a planned route, not a recorded activity.',
  no_activity: 'This file holds no recorded activity.',
  malformed_activity_list:
    'This list is damaged, or its columns were moved or removed. Names and types come from the activity files instead.',
  activity_list_too_large: `This list has more than ${MAX_ACTIVITY_LIST_BYTES / BYTES_PER_MEGABYTE} MB or ${MAX_STRAVA_CSV_ROW_COUNT.toLocaleString('en-US')} rows. Names and types come from the activity files instead.`,
  future_date: 'This activity is dated in the future. Check the clock of the device that recorded it.',
  malformed_archive: 'This ZIP file is damaged or incomplete. Download it again and try once more.',
  archive_too_large: `This ZIP file is too large. The limit is ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en-US')} files and ${MAX_ARCHIVE_EXPANDED_BYTES / BYTES_PER_GIGABYTE} GB of activities unpacked.`,
  empty_archive: 'This ZIP file holds no GPX, FIT or TCX files.',
  nested_archive: 'This is a ZIP file inside a ZIP file. Unpack the outer one and choose this file on its own.',
  unsupported_encoding: 'This file has a password or an unusual compression. Unpack the ZIP file and choose it again.',
} as const;

export type ActivityFileErrorCode = keyof typeof USER_MESSAGES;

/** The file is at fault, so a retry cannot succeed. `message` never quotes the file's content. */
export class ActivityFileError extends Error {
  override readonly name = 'ActivityFileError';
  readonly code: ActivityFileErrorCode;
  readonly userMessage: string;

  constructor(code: ActivityFileErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.userMessage = USER_MESSAGES[code];
  }
}

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new ActivityFileError('file_too_large', `byteCount must be at most ${maxByteCount}, received ${byteCount}`);
  }
}
