import {once} from 'node:events';
import {mkdir, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';

import {LOOPBACK_HOST} from './addresses.js';
import {ROOT_DIRECTORY} from './processes.js';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, Expo downloads React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts a server that responds 404 to every request, and returns its port. */
async function startNullServer() {
  const server = createServer((request, response) =>
    response.writeHead(404).end(),
  );
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return server.address().port;
}

/** A CLI configuration with analytics off and the daily message already fetched. */
async function writeCliConfiguration() {
  const configDirectory = path.join(ROOT_DIRECTORY, '.cache', 'firebase-cli');
  const storeDirectory = path.join(configDirectory, 'configstore');
  await mkdir(storeDirectory, {recursive: true});
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
  return configDirectory;
}

/**
 * The environment that keeps the Firebase CLI and the Admin SDK from contacting
 * the cloud metadata address, Google or the package registry.
 */
export async function createLoopbackEnvironment() {
  const nullPort = await startNullServer();
  return {
    ...process.env,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${nullPort}`,
    GCE_METADATA_IP: undefined,
    VSCODE_WEBHOOK_PORT: String(nullPort),
    XDG_CONFIG_HOME: await writeCliConfiguration(),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Otherwise function discovery listens on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
