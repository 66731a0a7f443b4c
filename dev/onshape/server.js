import {once} from 'node:events';
import {createServer} from 'node:http';
import express from 'express';
import {authenticateRequest, createApiRouter} from './api/createApiRouter.js';
import {redeemExportTicket} from './api/exports.js';
import {createErrorReply, sendReply} from './api/Reply.js';
import {createControlCommands} from './createControlCommands.js';
import {createControlRouter} from './createControlRouter.js';
import {createOAuthRouter} from './createOAuthRouter.js';
import {importDirectoryFiles} from './importFiles.js';
import {createEditorRouter} from './pages/createEditorRouter.js';
import {createState} from './state/createState.js';
import {computeExportDurationMs, sleepUntil} from './state/latency.js';

const API_PATH = '/api/v17';

// Express recognises an error handler by its four parameters.
function sendError(error, request, response, next) {
  if (!error.status) {
    console.error(error);
  }
  sendReply(response, createErrorReply(error.status ?? 500, error.message));
}

async function startListener(router, host, port) {
  // The kernel blocks the event loop, so a keep-alive timeout could close a
  // socket that already holds the client's next request.
  const server = createServer(
    {keepAliveTimeout: 0},
    express().use(router, sendError),
  );
  await once(server.listen(port, host), 'listening');
  return server;
}

async function stopListener(server) {
  const closing = once(server.close(), 'close');
  server.closeAllConnections();
  await closing;
}

/**
 * Starts the stand-in for Onshape: API, OAuth, editor page and control commands
 * on `port`, and the export host, which is also the enterprise's host, on
 * `exportPort`. Port 0 selects a free port. The editor page frames `panelUrl`, as
 * Onshape frames a right-panel extension.
 */
export async function startCadServer({
  host = '127.0.0.1',
  port = 0,
  exportPort = 0,
  publicHost = host,
  clientId = 'dryfit-dev-client=',
  clientSecret = 'dryfit-dev-secret=',
  redirectUri = 'http://localhost/cad-redirect',
  panelUrl,
  importDirectory,
  state = createState(),
} = {}) {
  const commands = createControlCommands(state);
  if (importDirectory) {
    await importDirectoryFiles(commands, importDirectory);
  }

  const mainRouter = express.Router();
  const exportRouter = express.Router();
  const servers = [
    await startListener(mainRouter, host, port),
    await startListener(exportRouter, host, exportPort),
  ];
  const [url, exportUrl] = servers.map(
    server => `http://${publicHost}:${server.address().port}`,
  );
  const settings = {
    url,
    exportUrl,
    apiUrl: `${url}${API_PATH}`,
    oauthUrl: `${url}/oauth`,
    publicHost,
    clientId,
    clientSecret,
    redirectUri,
  };

  mainRouter.use(
    API_PATH,
    createApiRouter(state, settings, {isEnterpriseHost: false}),
  );
  mainRouter.use('/oauth', createOAuthRouter(state, settings));
  mainRouter.use('/control', createControlRouter(commands));
  mainRouter.use(createEditorRouter(state, commands, panelUrl));
  exportRouter.use(
    API_PATH,
    createApiRouter(state, settings, {isEnterpriseHost: true}),
  );
  exportRouter.get('/modelexport', async (request, response) => {
    const startMs = performance.now();
    const account = authenticateRequest(state, request);
    const ticket = state.exportTickets.get(request.query.id);
    const reply = await redeemExportTicket(state, account, request.query.id);
    await sleepUntil(
      startMs + (await computeExportDurationMs(account.latency, ticket.parts)),
    );
    sendReply(response, reply);
  });

  return {...settings, close: () => Promise.all(servers.map(stopListener))};
}
