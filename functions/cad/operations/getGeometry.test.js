import {jest} from '@jest/globals';
import {
  createBudget,
  createExportBytes,
  createStudio,
} from '../../geometry/__fixtures__/testGeometry.js';
import {AppError} from '../../shared/AppError.js';
import {getGeometry, parametersSchema} from './getGeometry.js';

const LINKED = {linkDocumentId: 'f'.repeat(24)};

function createParameters(partIds, studioFields) {
  return {
    ...createBudget(),
    studio: createStudio(studioFields),
    partIds,
    instanceCounts: partIds.map(() => 1),
  };
}

function requestParts(getBytes, partIds = ['A'], studioFields = {}) {
  return getGeometry({
    onshape: {getBytes},
    parameters: createParameters(partIds, studioFields),
  });
}

function createFailingExport(code, status) {
  return () =>
    Promise.reject(new AppError(code, 'Injected by the test.', {status}));
}

afterEach(() => jest.useRealTimers());

test('makes one export for several parts', async () => {
  const getBytes = jest.fn(() =>
    createExportBytes([{partId: 'A'}, {partId: 'B'}]),
  );
  const {entries} = await requestParts(getBytes, ['A', 'B']);
  expect([entries.length, getBytes.mock.calls.length]).toEqual([2, 1]);
});

test('keeps the error code of a corrupt export across the worker thread', async () => {
  await expect(
    requestParts(async () => Buffer.from('glTF')),
  ).rejects.toMatchObject({
    code: 'model/corrupt-export',
  });
});

test.each(['cad/bad-request', 'model/too-large'])(
  'halves a batch after %s',
  async code => {
    const {remainingBatches} = await requestParts(createFailingExport(code), [
      'A',
      'B',
      'C',
    ]);
    expect(remainingBatches).toEqual([['A', 'B'], ['C']]);
  },
);

test.each([
  ['a 400', 'model/parts-unavailable', ['cad/bad-request', 400], {}],
  ['a 404', 'model/parts-unavailable', ['cad/no-access', 404], {}],
  [
    'a 403 on a linked studio',
    'model/parts-unavailable',
    ['cad/no-access', 403],
    LINKED,
  ],
  ['a 403 in the opened document', 'cad/no-access', ['cad/no-access', 403], {}],
  ['an oversized part', 'model/too-large', ['model/too-large'], {}],
])('reports %s as %s', async (_, code, failure, studioFields) => {
  await expect(
    requestParts(createFailingExport(...failure), ['A'], studioFields),
  ).rejects.toMatchObject({code});
});

test('rejects within 60 s when the export never ends', async () => {
  jest.useFakeTimers();
  const result = requestParts(() => new Promise(() => {}));
  jest.advanceTimersByTime(59_000);
  await expect(result).rejects.toMatchObject({code: 'cad/unavailable'});
});

test('refuses 100,000 invalid part ids with one issue', () => {
  const parameters = {
    ...createParameters(['A']),
    partIds: Array(100_000).fill({}),
  };
  expect(parametersSchema.safeParse(parameters).error.issues).toHaveLength(1);
});
