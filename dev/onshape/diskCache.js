import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createRandomId} from './ids.js';

const CACHE_DIRECTORY = fileURLToPath(new URL('.cache', import.meta.url));

/** Returns the cached file's bytes, calling `createBytes` on a miss. */
export async function getCachedBytes(fileName, createBytes) {
  const filePath = path.join(CACHE_DIRECTORY, fileName);
  if (existsSync(filePath)) {
    return readFile(filePath);
  }
  const bytes = await createBytes();
  // Parallel test workers share the directory, so a file appears atomically.
  const temporaryPath = `${filePath}.${createRandomId()}`;
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
  return bytes;
}
