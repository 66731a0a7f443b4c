import {once} from 'node:events';
import {createServer} from 'node:http';
import {createOnshapeClient} from './createOnshapeClient.js';

const ACCESS_TOKEN = 'secret-token';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Starts a loopback server that records its requests. */
async function startServer(sendResponse) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    sendResponse(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {origin: `http://127.0.0.1:${server.address().port}`, requests};
}

async function startApi(sendResponse, options) {
  const {origin, requests} = await startServer(sendResponse);
  const onshape = createOnshapeClient({
    apiUrl: `${origin}/api/v17`,
    trustedOrigins: [],
    accessToken: ACCESS_TOKEN,
    ...options,
  });
  return {onshape, requests};
}

function createRedirect(location) {
  return response => response.writeHead(307, {location}).end();
}

test('repeats array parameters and omits empty ones', async () => {
  const {onshape, requests} = await startApi(response => response.end('{}'));

  await onshape.getJson('/parts', {
    partId: ['KF/B', 'R+BD'],
    configuration: '',
    linkDocumentId: null,
    offset: 0,
  });

  expect(requests[0].url).toBe(
    '/api/v17/parts?partId=KF%2FB&partId=R%2BBD&offset=0',
  );
});

describe('a redirect', () => {
  test('to a trusted origin carries the token', async () => {
    const target = await startServer(response => response.end('glTF'));
    const {onshape} = await startApi(createRedirect(target.origin), {
      trustedOrigins: [target.origin],
    });

    const bytes = await onshape.getBytes('/gltf');

    expect(bytes.toString()).toBe('glTF');
    expect(target.requests[0].headers.authorization).toBe(
      `Bearer ${ACCESS_TOKEN}`,
    );
  });

  test('to any other origin is not followed', async () => {
    const target = await startServer(response => response.end('glTF'));
    const {onshape} = await startApi(createRedirect(target.origin));

    await expect(onshape.getBytes('/gltf')).rejects.toThrow(
      'CAD_TRUSTED_ORIGINS',
    );
    expect(target.requests).toHaveLength(0);
  });

  test('in a loop is followed three times', async () => {
    const {onshape, requests} = await startApi(createRedirect('/again'));

    await expect(onshape.getBytes('/gltf')).rejects.toMatchObject({
      code: 'cad/unavailable',
    });
    expect(requests).toHaveLength(4);
  });

  test('does not repeat a POST', async () => {
    const {onshape, requests} = await startApi(createRedirect('/again'));

    await expect(onshape.postJson('/comments', {})).rejects.toThrow('307');
    expect(requests).toHaveLength(1);
  });
});

test.each([
  [400, 'cad/bad-request'],
  [401, 'cad/token-expired'],
  [402, 'cad/quota-exceeded'],
  [403, 'cad/no-access'],
  [404, 'cad/no-access'],
  [429, 'cad/rate-limited'],
  [499, 'cad/unavailable'],
  [502, 'cad/unavailable'],
])('status %i with an HTML body is %s', async (status, code) => {
  const {onshape} = await startApi(response =>
    response.writeHead(status).end('<html>'),
  );

  await expect(onshape.getJson('/documents')).rejects.toMatchObject({code});
});

test('a 429 without Retry-After has a retryAfterMs of 60,000', async () => {
  const {onshape} = await startApi(response => response.writeHead(429).end());

  await expect(onshape.getJson('/documents')).rejects.toMatchObject({
    details: {retryAfterMs: 60_000},
  });
});

test('a 200 that is not JSON is cad/unavailable', async () => {
  const {onshape} = await startApi(response => response.end('<html>'));

  await expect(onshape.getJson('/documents')).rejects.toMatchObject({
    code: 'cad/unavailable',
  });
});

test('a truncated body is cad/unavailable', async () => {
  const {onshape} = await startApi(response => {
    response.writeHead(200, {'Content-Length': 100});
    response.write('glTF', () => response.destroy());
  });

  await expect(onshape.getBytes('/gltf')).rejects.toMatchObject({
    code: 'cad/unavailable',
  });
});

test('a download past maxBytes stops before its end', async () => {
  const {onshape} = await startApi(response => response.write('12345'));

  await expect(
    onshape.getBytes('/gltf', {}, {maxBytes: 4}),
  ).rejects.toMatchObject({code: 'model/too-large'});
});

test('an error never quotes the token', async () => {
  const {onshape} = await startApi(response => response.end(), {
    accessToken: `${ACCESS_TOKEN}\nx`,
  });

  await expect(onshape.getJson('/documents')).rejects.toMatchObject({
    message: expect.not.stringContaining(ACCESS_TOKEN),
  });
});
