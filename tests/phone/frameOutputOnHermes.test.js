import {intersection} from 'es-toolkit';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {runOnHermes} from '../../bench/hermes/runOnHermes.js';

const unsupported = createRequire(import.meta.url)(
  '../../dev/preview/unsupportedGlCalls.json',
);
// In expo-gl, these wait for the GL thread.
const BLOCKING_METHOD_PATTERN = /^(get|is|check|read)/;

let calls;

beforeAll(async () => {
  calls = await runOnHermes({
    entryPath: fileURLToPath(new URL('frameOutputEntry.js', import.meta.url)),
  });
});

test('draws through a render target with no GL method that expo-gl lacks', () => {
  expect(calls.firstFrame).toContain('framebufferTexture2D');
  expect(intersection(calls.firstFrame, unsupported.methods)).toEqual([]);
});

test.each([
  ['laterFrame', 'drawArrays'],
  ['precompilation', 'linkProgram'],
])('%s calls %s and no blocking method', (stepName, methodName) => {
  expect(calls[stepName]).toContain(methodName);
  expect(
    calls[stepName].filter(name => BLOCKING_METHOD_PATTERN.test(name)),
  ).toEqual([]);
});
