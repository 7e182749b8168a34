import type { ZipEntry } from './zip-stream.ts';

type Pages = Iterable<object[]> | AsyncIterable<object[]>;

/** A `Date` becomes an ISO 8601 string. */
export function createJsonEntry(path: string, value: object): ZipEntry {
  return { path, generateContent: () => [`${JSON.stringify(value, null, 2)}\n`] };
}

/** Writes one JSON array with one item a line, holding one page in memory. No page may be empty. */
export function createPagedJsonEntry(path: string, generatePages: () => Pages): ZipEntry {
  return {
    path,
    async *generateContent() {
      yield '[';
      let separator = '\n';
      for await (const page of generatePages()) {
        yield separator + page.map((item) => JSON.stringify(item)).join(',\n');
        separator = ',\n';
      }
      yield '\n]\n';
    },
  };
}
