import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {deflateRawSync, inflateRawSync} from 'node:zlib';
import {runOnHermes} from '../../bench/hermes/runOnHermes.js';

const PART_IDS = Array.from({length: 2000}, () => randomUUID());

let result;

beforeAll(async () => {
  result = await runOnHermes({
    entryPath: fileURLToPath(new URL('librariesEntry.js', import.meta.url)),
    inputs: {
      partIds: PART_IDS,
      deflatedPartIds: deflateRawSync(JSON.stringify(PART_IDS)).toString(
        'base64',
      ),
    },
  });
});

test('p-limit runs tasks in order, also after a rejection', () => {
  expect(result.finishedNames).toEqual(['slow', 'fast']);
});

test('eventemitter3 calls a listener until it is removed', () => {
  expect(result.emittedValues).toEqual(['subscribed']);
});

test("the listener middleware cancels a fork with React Native's AbortController", () => {
  expect(result.listenerSteps).toEqual(['forked', 'TaskAbortError']);
});

describe('es-toolkit, without DOMException', () => {
  test('withTimeout resolves to a timely result', () => {
    expect(result.timelyValue).toBe('timely');
  });

  test('withTimeout rejects with TimeoutError', () => {
    expect(result.isTimeoutError).toBe(true);
  });

  test('an aborted delay rejects with AbortError', () => {
    expect(result.isAbortError).toBe(true);
  });

  test('chunk, keyBy and union return their documented results', () => {
    expect(result.arrayResults).toEqual([[[1, 2], [3]], {a: 'ab'}, [1, 2, 3]]);
  });
});

describe('fflate', () => {
  test('deflates a list that zlib inflates', () => {
    const bytes = Buffer.from(result.deflatedPartIds, 'base64');
    expect(JSON.parse(inflateRawSync(bytes))).toEqual(PART_IDS);
  });

  test('inflates a list that zlib deflated', () => {
    expect(result.inflatedPartIds).toEqual(PART_IDS);
  });
});
