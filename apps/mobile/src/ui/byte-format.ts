const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;
const BYTES_PER_GIGABYTE = 1000 * BYTES_PER_MEGABYTE;

/** Uses decimal units, as both systems' file managers do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= BYTES_PER_GIGABYTE) return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(2)} GB`;
  if (byteCount >= BYTES_PER_MEGABYTE) return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}
