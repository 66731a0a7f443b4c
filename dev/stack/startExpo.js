import {createRequire} from 'node:module';
import path from 'node:path';

import {LOOPBACK_HOST, PORTS} from './addresses.js';
import {EXPO_ENVIRONMENT} from './loopbackEnvironment.js';
import {ROOT_DIRECTORY, startProcess} from './processes.js';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve(
  'expo/bin/cli',
);

/** Serves the entry point in `projectDirectory` with Metro. */
export function startExpo({projectDirectory, targetFlag, host}) {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', targetFlag, hostFlag, `--port=${PORTS.metro}`],
    {
      cwd: path.join(ROOT_DIRECTORY, projectDirectory),
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
}
