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

/** Names the piece of GL state that a call sets. */
function getStateKey(state, [name, firstArgument]) {
  if (name === 'bindTexture') {
    return `texture of ${state.activeTexture}`;
  }
  return /^(uniform|enable$|disable$)/.test(name) ? firstArgument : name;
}

/** Returns the GL state of each draw call and clear among `calls`. */
function listDrawStates(calls) {
  const state = {};
  return calls.flatMap(call => {
    state[getStateKey(state, call)] = call.join();
    return /^(draw|clear$)/.test(call[0]) ? [{...state}] : [];
  });
}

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

describe.each(['plainModel', 'everyPass', 'twoModels', 'overlays'])(
  'a replay of %s',
  stepName => {
    test('does not run three', () => {
      expect(steps[stepName].renderCount).toBe(0);
    });

    test("makes three's GL calls for the new pose, with equal arguments", () => {
      const {replayedCalls, renderedCalls} = steps[stepName];

      expect(replayedCalls.flat()).toContain('drawElementsInstanced');
      expect(replayedCalls).toEqual(renderedCalls);
    });
  },
);

describe('an animation', () => {
  test('replays some of its render passes', () => {
    const {renderCount, renderedCalls} = steps.animation;

    expect(renderCount).toBeLessThan(
      renderedCalls.filter(([name]) => name === 'clear').length,
    );
  });

  test('gives each draw call the GL state that three would', () => {
    const {precedingCalls, replayedCalls, renderedCalls} = steps.animation;

    expect(listDrawStates([...precedingCalls, ...replayedCalls])).toEqual(
      listDrawStates([...precedingCalls, ...renderedCalls]),
    );
  });
});
