import * as fs from '@dr.pogodin/react-native-fs';
import {AppError} from 'dryfit-functions/shared/AppError';
import {delay} from 'es-toolkit';
import {randomUUID} from 'expo-crypto';
import {File, Paths} from 'expo-file-system';

// The platforms share no error code for a full disk, so a write that fails
// with less free space than this counts as one.
const LOW_DISK_SPACE_BYTES = 100 * 1024 * 1024;

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;

function getFile(absolutePath) {
  return new File(`file://${absolutePath}`);
}

async function removeAbsolutePath(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Writes to a temporary file first, so `absolutePath` is never half written. */
async function writeAtomically(absolutePath, writeContent) {
  const temporaryPath = `${fs.CachesDirectoryPath}/${randomUUID()}.tmp`;
  const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    // Designs and pin photos must not leave the phone in a backup.
    await fs.mkdir(parentPath, {NSURLIsExcludedFromBackupKey: true});
    await writeContent(temporaryPath);
    await getFile(temporaryPath).move(getFile(absolutePath), {overwrite: true});
  } catch (error) {
    const isDiskFull = Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
    await removeAbsolutePath(temporaryPath);
    throw isDiskFull ? new AppError('storage/full', error.message) : error;
  }
}

/** `File.write` blocks the JavaScript thread, so a large file takes several tasks. */
async function writeInChunks(file, bytes) {
  file.write(bytes.slice(0, WRITE_CHUNK_BYTES));
  for (
    let start = WRITE_CHUNK_BYTES;
    start < bytes.length;
    start += WRITE_CHUNK_BYTES
  ) {
    await delay(0);
    file.write(bytes.slice(start, start + WRITE_CHUNK_BYTES), {append: true});
  }
}

/** Files under one directory of the app's documents, by relative path. */
export function createFileStore(rootDirectory) {
  function resolvePath(path) {
    return `${fs.DocumentDirectoryPath}/${rootDirectory}/${path}`;
  }

  return {
    writeBase64: (path, base64) =>
      writeAtomically(resolvePath(path), outputPath =>
        fs.writeFile(outputPath, base64, 'base64'),
      ),
    writeBytes: (path, bytes) =>
      writeAtomically(resolvePath(path), outputPath =>
        writeInChunks(getFile(outputPath), bytes),
      ),
    writeText: (path, text) =>
      writeAtomically(resolvePath(path), outputPath =>
        getFile(outputPath).write(text),
      ),
    importFile: (uri, path) =>
      writeAtomically(resolvePath(path), outputPath =>
        new File(uri).move(getFile(outputPath)),
      ),

    readBytes: path => getFile(resolvePath(path)).bytes(),
    readText: path => getFile(resolvePath(path)).text(),
    readBase64: path => getFile(resolvePath(path)).base64(),
    getUri: async path => getFile(resolvePath(path)).uri,
    hasFile: path => fs.exists(resolvePath(path)),
    removePath: path => removeAbsolutePath(resolvePath(path)),

    /** Lists the files directly inside `directory`, which need not exist. */
    async listFiles(directory) {
      if (!(await fs.exists(resolvePath(directory)))) {
        return [];
      }
      const entries = await fs.readDir(resolvePath(directory));
      return entries
        .filter(entry => entry.isFile())
        .map(entry => ({
          path: `${directory}/${entry.name}`,
          sizeBytes: entry.size,
        }));
    },
  };
}
