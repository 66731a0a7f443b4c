// Runs a command against the local backend, which it starts unless
// `npm run dev` or `npm test` already has.
import {LOOPBACK_HOST as host, PORTS, PROJECT_ID} from './addresses.js';
import {createLoopbackEnvironment} from './loopbackEnvironment.js';
import {startProcess} from './processes.js';
import {ensureBackend} from './startBackend.js';

const [command, ...args] = process.argv.slice(2);

await ensureBackend();

startProcess(command, args, {
  env: {
    ...(await createLoopbackEnvironment()),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${PORTS.firestore}`,
  },
});
