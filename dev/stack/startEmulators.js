import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {getUrls, PROJECT_ID} from './addresses.js';
import {CAD_CLIENT, LINK_STATE_SECRET} from './credentials.js';
import {createLoopbackEnvironment} from './loopbackEnvironment.js';
import {ROOT_DIRECTORY, startProcess} from './processes.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
// The CLI prints these for every call or runtime process, at any verbosity.
const ROUTINE_LOG_PATTERN =
  /Callable request verification passed|Loaded environment variables/;

function writeDotenvFile(fileName, variables) {
  const lines = Object.entries(variables).map(
    ([name, value]) => `${name}="${value}"\n`,
  );
  return writeFile(
    path.join(ROOT_DIRECTORY, 'functions', fileName),
    lines.join(''),
  );
}

// A missing parameter makes the CLI prompt, and a missing secret makes it call
// Secret Manager.
async function writeFunctionParameters({host, appRedirectUrl}) {
  const urls = getUrls(host);
  await writeDotenvFile(`.env.${PROJECT_ID}`, {
    CAD_API_URL: `${urls.cad}/api/v17`,
    CAD_OAUTH_URL: `${urls.cad}/oauth`,
    CAD_TRUSTED_ORIGINS: `${urls.cad},${urls.cadExport}`,
    CAD_CLIENT_ID: CAD_CLIENT.clientId,
    CAD_SCOPES: 'OAuth2Read OAuth2ReadPII',
    FUNCTIONS_URL: urls.functions,
    APP_REDIRECT_URL: appRedirectUrl,
  });
  await writeDotenvFile('.secret.local', {
    CAD_CLIENT_SECRET: CAD_CLIENT.clientSecret,
    LINK_STATE_SECRET,
  });
}

/** The CLI takes listening addresses only from a file, so this writes a copy. */
async function writeFirebaseConfig(host) {
  const sourcePath = path.join(ROOT_DIRECTORY, 'firebase.json');
  const config = JSON.parse(await readFile(sourcePath, 'utf8'));
  for (const name of EMULATOR_NAMES) {
    config.emulators[name].host = host;
  }
  const outputPath = `${sourcePath}.local`;
  await writeFile(outputPath, JSON.stringify(config));
  return outputPath;
}

export async function startEmulators({host, appRedirectUrl}) {
  await writeFunctionParameters({host, appRedirectUrl});
  const {stdout} = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${EMULATOR_NAMES.join(',')}`,
      `--project=${PROJECT_ID}`,
      `--config=${await writeFirebaseConfig(host)}`,
      '--log-verbosity=QUIET',
    ],
    {
      env: await createLoopbackEnvironment(),
      stdio: ['ignore', 'pipe', 'inherit'],
      // A second SIGINT, from the terminal, would skip the clean shutdown.
      detached: true,
    },
  );
  createInterface({input: stdout}).on('line', line => {
    if (!ROUTINE_LOG_PATTERN.test(line)) {
      console.log(line);
    }
  });
}
