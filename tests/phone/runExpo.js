import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function runExpo(args, projectDirectory = ROOT_DIRECTORY) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
    },
  });
}
