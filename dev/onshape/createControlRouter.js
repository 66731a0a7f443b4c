import express from 'express';
import {HttpError} from './HttpError.js';

/** Serves each command at `POST /<name>`, with its arguments as a JSON array. */
export function createControlRouter(commands) {
  const router = express.Router().use(express.json({limit: '64mb'}));
  return router.post('/:name', async ({socket, params, body}, response) => {
    // Commands read local files and issue tokens, and `dev:device` is on a LAN.
    if (socket.remoteAddress !== socket.localAddress) {
      throw new HttpError(403, 'Control commands must come from this machine.');
    }
    if (!Object.hasOwn(commands, params.name)) {
      throw new HttpError(404, `Unknown control command "${params.name}".`);
    }
    if (!Array.isArray(body)) {
      throw new HttpError(400, 'The body must be a JSON array of arguments.');
    }
    response.json({result: await commands[params.name](...body)});
  });
}
