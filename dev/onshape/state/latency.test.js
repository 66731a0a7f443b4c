import {createTestClient} from '../__fixtures__/testClient.js';
import {startCadServer} from '../server.js';
import {computeExportDurationMs, parseLatency} from './latency.js';

const HOUR_MS = 3_600_000;

const server = await startCadServer();
afterAll(server.close);

test('an export takes exportMs plus exportMsPerTriangle for each triangle', async () => {
  const faces = [{indices: new Uint32Array(3 * 50_000)}];
  const part = {shape: {loadMesh: async () => ({faces})}};
  const latency = parseLatency({exportMs: 200, exportMsPerTriangle: 0.01});
  expect(await computeExportDurationMs(latency, [part, part])).toBe(1200);
});

test('callMs delays the calls of one account only', async () => {
  const delayed = await createTestClient(server, []);
  const other = await createTestClient(server, []);
  await delayed.control.setLatency(delayed.accountId, {callMs: HOUR_MS});
  const firstAnswered = await Promise.race([
    delayed.getStatus('/documents').then(() => 'delayed'),
    other
      .getStatus('/documents')
      .then(() => other.getStatus('/documents'))
      .then(() => 'other'),
  ]);
  expect(firstAnswered).toBe('other');
});
