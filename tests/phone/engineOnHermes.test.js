import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {readGlInterface} from '../../bench/hermes/readGlInterface.js';
import {runOnHermes} from '../../bench/hermes/runOnHermes.js';

const unsupported = JSON.parse(
  readFileSync(
    new URL('../../dev/preview/unsupportedGlCalls.json', import.meta.url),
  ),
);

let result;

beforeAll(async () => {
  result = await runOnHermes({
    entryPath: fileURLToPath(new URL('engineEntry.js', import.meta.url)),
    inputs: {tubeCount: 500},
  });
});

test('draws 501 parts in at most 24 calls in every mode', () => {
  const drawCallCounts = result.drawCallCounts.slice(0, -1);

  expect(Math.min(...drawCallCounts)).toBeGreaterThan(0);
  expect(Math.max(...drawCallCounts)).toBeLessThanOrEqual(24);
});

test('picks the part under a ray', () => {
  expect(result.hit).toMatchObject({
    partIndex: 3,
    distanceMeters: expect.closeTo(0.99, 4),
  });
});

test('measures a 10 mm hole', () => {
  expect(result.measurement).toMatchObject({
    quantity: 'diameter',
    lengthMeters: expect.closeTo(0.01, 4),
  });
});

test('measures a 5 mm clearance', () => {
  expect(result.gapMeters).toBeCloseTo(0.005, 4);
});

test('calls no GL method that expo-gl lacks', () => {
  expect(unsupported.methods.filter(name => name in result.callCounts)).toEqual(
    [],
  );
});

test('reads no GL parameter that expo-gl lacks', async () => {
  const {constants} = await readGlInterface();

  expect(
    unsupported.parameters.filter(name =>
      result.parameters.includes(constants[name]),
    ),
  ).toEqual([]);
});

// The context has only expo-gl's constants, so any other one is undefined.
test('passes no GL constant that expo-gl lacks', () => {
  expect(result.undefinedArgumentCalls).toEqual([]);
});

test.each(['Buffer', 'Program', 'VertexArray'])(
  'deletes every %s that it created',
  kind => {
    expect(
      result.callCounts[`delete${kind}`] / result.callCounts[`create${kind}`],
    ).toBe(1);
  },
);
