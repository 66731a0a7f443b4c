import express from 'express';
import {once} from 'node:events';
import path from 'node:path';

import {LOOPBACK_HOST, PORTS} from './addresses.js';
import {ROOT_DIRECTORY} from './processes.js';

export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

/** Serves the output of exportPreview.js at the preview's address. */
export async function serveExport() {
  const server = express()
    // Metro has the same route, so one readiness check covers both servers.
    .get('/status', (request, response) => response.send('export'))
    .use(express.static(EXPORT_DIRECTORY))
    .listen(PORTS.metro, LOOPBACK_HOST);
  await once(server, 'listening');
}
