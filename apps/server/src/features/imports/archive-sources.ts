import { ActivityFileError } from './parsers/activity-file-error.ts';
import { parseActivityFile } from './parsers/activity-file.ts';
import { MAX_ACTIVITY_FILE_BYTES, MAX_ACTIVITY_LIST_BYTES, MAX_ARCHIVE_EXPANDED_BYTES } from './parsers/limits.ts';
import { parseStravaActivityList } from './parsers/strava-activity-list.ts';
import { assertArchiveLimit, type ArchiveEntry } from './parsers/zip-archive.ts';
import { parseExportedActivityList, restoreActivity, type SourceActivity } from './own-export.ts';

/** One file that gets a result. `readActivity` rejects with an `ActivityFileError` when the file is at fault. */
export type ActivitySource = { fileName: string; readActivity(): Promise<SourceActivity> };

type ActivityList<Item> = { findItem(entry: ArchiveEntry): Item | undefined; failedSources: ActivitySource[] };

const ACTIVITY_FILE_PATTERN = /\.(gpx|fit|tcx)(\.gz)?$/i;
const ZIP_FILE_PATTERN = /\.zip$/i;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const STRAVA_LIST_NAME = 'activities.csv';
const OWN_LIST_NAME = 'activities.json';

export function createFailedSource(fileName: string, error: ActivityFileError): ActivitySource {
  return { fileName, readActivity: () => Promise.reject(error) };
}

/** Returns the same sources in the same order on every call, because a resumed job addresses them by index. */
export async function listArchiveSources(allEntries: ArchiveEntry[]): Promise<ActivitySource[]> {
  const entries = allEntries.filter(({ path }) => !MACOS_METADATA_PATTERN.test(path));
  const activityEntries = selectActivityEntries(entries);
  const expandedBytes = activityEntries.reduce((total, entry) => total + entry.expandedBytes, 0);
  assertArchiveLimit('expandedBytes', expandedBytes, MAX_ARCHIVE_EXPANDED_BYTES);

  const stravaList = await loadActivityList(entries, STRAVA_LIST_NAME, parseStravaActivityList);
  const ownList = await loadActivityList(entries, OWN_LIST_NAME, parseExportedActivityList);

  async function readActivity(entry: ArchiveEntry): Promise<SourceActivity> {
    const bytes = await entry.readBytes(MAX_ACTIVITY_FILE_BYTES);
    const record = ownList.findItem(entry);
    return record ? restoreActivity(record, bytes) : parseActivityFile(bytes, stravaList.findItem(entry));
  }

  const nestedArchiveError = new ActivityFileError('nested_archive', 'entry is a ZIP archive');
  const nestedArchives = entries.filter(({ path }) => ZIP_FILE_PATTERN.test(path));
  const sources = [
    ...stravaList.failedSources,
    ...ownList.failedSources,
    ...nestedArchives.map((entry) => createFailedSource(getBaseName(entry), nestedArchiveError)),
    ...activityEntries.map((entry) => ({ fileName: getBaseName(entry), readActivity: () => readActivity(entry) })),
  ];
  if (sources.length === 0) {
    throw new ActivityFileError('empty_archive', `none of ${entries.length} entries is an activity file`);
  }
  return sources;
}

/** Omits the `routes` directory of a Strava export, whose GPX files are planned routes. */
function selectActivityEntries(entries: ArchiveEntry[]): ArchiveEntry[] {
  const activityEntries = entries.filter(({ path }) => ACTIVITY_FILE_PATTERN.test(path));
  const stravaListEntry = entries.find((entry) => getBaseName(entry) === STRAVA_LIST_NAME);
  if (!stravaListEntry) return activityEntries;

  const routesPrefix = `${getDirectoryPrefix(stravaListEntry)}routes/`;
  return activityEntries.filter(({ path }) => !path.startsWith(routesPrefix));
}

/** A list describes files by their path relative to itself. An unreadable list fails only itself. */
async function loadActivityList<Item>(
  entries: ArchiveEntry[],
  listName: string,
  parseList: (bytes: Uint8Array) => Map<string, Item>,
): Promise<ActivityList<Item>> {
  const listEntry = entries.find((entry) => getBaseName(entry) === listName);
  if (!listEntry) return { findItem: () => undefined, failedSources: [] };

  try {
    if (listEntry.expandedBytes > MAX_ACTIVITY_LIST_BYTES) {
      const message = `expandedBytes must be at most ${MAX_ACTIVITY_LIST_BYTES}, received ${listEntry.expandedBytes}`;
      throw new ActivityFileError('activity_list_too_large', message);
    }
    const itemsByPath = parseList(await listEntry.readBytes(MAX_ACTIVITY_LIST_BYTES));
    const prefix = getDirectoryPrefix(listEntry);
    return {
      findItem: ({ path }) => (path.startsWith(prefix) ? itemsByPath.get(path.slice(prefix.length)) : undefined),
      failedSources: [],
    };
  } catch (error) {
    if (!(error instanceof ActivityFileError)) throw error;
    return { findItem: () => undefined, failedSources: [createFailedSource(listName, error)] };
  }
}

function getBaseName({ path }: ArchiveEntry): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getDirectoryPrefix({ path }: ArchiveEntry): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}
