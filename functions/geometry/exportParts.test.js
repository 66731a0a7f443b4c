import {randomUUID} from 'node:crypto';
import {AppError} from '../shared/AppError.js';
import {exportParts} from './exportParts.js';
import {CONCURRENT_CAD_CALL_COUNT} from './mapConcurrently.js';
import {createExportBytes, createStudio} from './__fixtures__/testGeometry.js';

/** `getErrorCode(partIds)` may name an error with which that export fails. */
function createOnshape({hasIds = true, getErrorCode = () => null} = {}) {
  const batches = [];
  async function getBytes(path, {partId: partIds}) {
    batches.push(partIds);
    if (getErrorCode(partIds)) {
      throw new AppError(getErrorCode(partIds), 'Injected by the test.');
    }
    return createExportBytes(partIds.map(partId => (hasIds ? {partId} : {})));
  }
  return {batches, getBytes};
}

function exportStudio(
  onshape,
  partIds,
  {userId = randomUUID(), ...fields} = {},
) {
  return exportParts({
    onshape,
    userId,
    studios: [createStudio(partIds, fields)],
  });
}

function listFailedKeys(parts) {
  return parts.filter(part => !part.mesh).map(part => part.key);
}

test('exports a studio in batches of 64 parts', async () => {
  const onshape = createOnshape();
  await exportStudio(
    onshape,
    Array.from({length: 70}, (_, index) => `P${index}`),
  );
  expect(onshape.batches.map(batch => batch.length)).toEqual([64, 6]);
});

test('fetches alone each part that a batch does not identify', async () => {
  const onshape = createOnshape({hasIds: false});
  await exportStudio(onshape, ['A', 'B']);
  expect(onshape.batches).toEqual([['A', 'B'], ['A'], ['B']]);
});

test('does not export a part twice for one user', async () => {
  const onshape = createOnshape();
  const userId = randomUUID();
  await exportStudio(onshape, ['A'], {userId});
  await exportStudio(onshape, ['A', 'B'], {userId});
  expect(onshape.batches).toEqual([['A'], ['B']]);
});

test("never answers from another user's export", async () => {
  await exportStudio(createOnshape(), ['A']);
  const deniedOnshape = createOnshape({getErrorCode: () => 'cad/no-access'});
  await expect(exportStudio(deniedOnshape, ['A'])).rejects.toMatchObject({
    code: 'cad/no-access',
  });
});

test('fails only the part that CAD refuses to export', async () => {
  const onshape = createOnshape({
    getErrorCode: partIds => partIds.includes('C') && 'cad/bad-request',
  });
  expect(
    listFailedKeys(await exportStudio(onshape, ['A', 'B', 'C', 'D'])),
  ).toEqual(['01:C']);
});

test('fails the parts of a linked document that the user cannot read', async () => {
  const onshape = createOnshape({getErrorCode: () => 'cad/no-access'});
  const parts = await exportStudio(onshape, ['A', 'B'], {
    linkDocumentId: 'f'.repeat(24),
  });
  expect(listFailedKeys(parts)).toEqual(['01:A', '01:B']);
});

test('halves a batch that exceeds the byte limit', async () => {
  const onshape = createOnshape({
    getErrorCode: partIds => partIds.length > 2 && 'model/too-large',
  });
  await exportStudio(onshape, ['A', 'B', 'C', 'D']);
  expect(onshape.batches.slice(1)).toEqual([
    ['A', 'B'],
    ['C', 'D'],
  ]);
});

test('refuses one part that exceeds the byte limit', async () => {
  const onshape = createOnshape({getErrorCode: () => 'model/too-large'});
  await expect(exportStudio(onshape, ['A'])).rejects.toMatchObject({
    code: 'model/too-large',
  });
});

test('starts no further export once CAD rate-limits', async () => {
  const onshape = createOnshape({getErrorCode: () => 'cad/rate-limited'});
  const studios = Array.from({length: 20}, (_, index) =>
    createStudio(['A'], {studioKey: `${index}`}),
  );
  await expect(
    exportParts({onshape, userId: randomUUID(), studios}),
  ).rejects.toMatchObject({code: 'cad/rate-limited'});
  await new Promise(setImmediate);
  expect(onshape.batches.length).toBeLessThanOrEqual(3);
});

describe('the limit on source triangles', () => {
  const BOX_TRIANGLE_COUNT = 12;

  function exportBoxes(onshape, studioCount) {
    return exportParts({
      onshape,
      userId: randomUUID(),
      studios: Array.from({length: studioCount}, (_, index) =>
        createStudio(['A'], {studioKey: `${index}`}),
      ),
      maxTriangleCount: 2 * BOX_TRIANGLE_COUNT,
    });
  }

  test('accepts parts that reach it exactly', async () => {
    expect(await exportBoxes(createOnshape(), 2)).toHaveLength(2);
  });

  test('refuses parts that exceed it together', async () => {
    await expect(exportBoxes(createOnshape(), 3)).rejects.toMatchObject({
      code: 'model/too-large',
    });
  });

  test('stops the exports that have not started', async () => {
    const onshape = createOnshape();
    await expect(exportBoxes(onshape, 20)).rejects.toThrow();
    await new Promise(setImmediate);
    expect(onshape.batches.length).toBeLessThanOrEqual(
      2 + CONCURRENT_CAD_CALL_COUNT,
    );
  });
});
