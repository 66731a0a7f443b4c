import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {deriveId} from './ids.js';

/**
 * Hashes every file in the directory of the module at `moduleUrl`. A cache key
 * that includes the result expires when that code changes.
 */
export function hashSources(moduleUrl) {
  const directory = path.dirname(fileURLToPath(moduleUrl));
  return deriveId(
    readdirSync(directory).map(fileName =>
      readFileSync(path.join(directory, fileName), 'utf8'),
    ),
  );
}
