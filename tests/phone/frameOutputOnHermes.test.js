import {intersection} from 'es-toolkit';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {runOnHermes} from '../../bench/hermes/runOnHermes.js';

const unsupported = createRequire(import.meta.url)(
  '../../dev/preview/unsupportedGlCalls.json',
);
// In expo-gl, these wait for the GL thread.
const BLOCKING_METHOD_PATTERN = /^(get|is|check|read)/;

let steps;

const listMethodNames = stepName => steps[stepName].map(([name]) => name);

beforeAll(async () => {
  steps = await runOnHermes({
    entryPath: fileURLToPath(new URL('frameOutputEntry.js', import.meta.url)),
  });
});

test('draws through a render target with no GL method that expo-gl lacks', () => {
  expect(listMethodNames('firstFrame')).toContain('framebufferTexture2D');
  expect(
    intersection(listMethodNames('firstFrame'), unsupported.methods),
  ).toEqual([]);
});

test.each([
  ['laterFrame', 'drawArrays'],
  ['precompilation', 'linkProgram'],
])('%s calls %s and no blocking method', (stepName, methodName) => {
  expect(listMethodNames(stepName)).toContain(methodName);
  expect(
    listMethodNames(stepName).filter(name =>
      BLOCKING_METHOD_PATTERN.test(name),
    ),
  ).toEqual([]);
});

describe.each(['plainModel', 'everyPass'])('a replay of %s', stepName => {
  test('does not run three', () => {
    expect(steps[stepName].renderCount).toBe(0);
  });

  test("makes three's GL calls for the new pose, with equal arguments", () => {
    const {replayedCalls, renderedCalls} = steps[stepName];

    expect(replayedCalls.flat()).toContain('drawElementsInstanced');
    expect(replayedCalls).toEqual(renderedCalls);
  });
});
