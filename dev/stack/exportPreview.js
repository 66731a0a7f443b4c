// Exports the preview in production mode, unless the export matches the sources.
import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {EXPO_ENVIRONMENT} from './loopbackEnvironment.js';
import {ROOT_DIRECTORY, runProcess} from './processes.js';
import {EXPORT_DIRECTORY} from './serveExport.js';
import {EXPO_CLI_PATH} from './startExpo.js';

const SOURCE_PATHS = [
  'App.jsx',
  'dev',
  'functions/shared',
  'package-lock.json',
  'src',
];
// Caches, build output and tests, none of which the bundle imports.
const IGNORED_NAME_PATTERN =
  /^\.|^(dist|node_modules|__fixtures__)$|\.test\.jsx?$/;

function listFiles(entryPath) {
  if (statSync(entryPath).isFile()) {
    return [entryPath];
  }
  return readdirSync(entryPath)
    .filter(name => !IGNORED_NAME_PATTERN.test(name))
    .flatMap(name => listFiles(path.join(entryPath, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const filePath of listFiles(path.join(ROOT_DIRECTORY, sourcePath))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

const sourceHash = hashSources();
// Expo empties the directory first, which removes the previous marker.
const markerPath = path.join(EXPORT_DIRECTORY, `${sourceHash}.sha256`);

if (!existsSync(markerPath)) {
  process.exitCode = await runProcess(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform=web',
      // Keeps function names in the stack traces of failed tests.
      '--no-minify',
      `--output-dir=${EXPORT_DIRECTORY}`,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: {...process.env, ...EXPO_ENVIRONMENT},
    },
  );
  // A file that was saved during the export leaves its contents unknown.
  if (process.exitCode === 0 && hashSources() === sourceHash) {
    writeFileSync(markerPath, '');
  }
}
