import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that jest-expo provides. */
export function createCachedFile(fileName: string, text = 'content'): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}
