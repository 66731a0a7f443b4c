import {runInSlices} from '../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../model/__fixtures__/testModels';
import {compareParts} from './compareParts';
import {createPrismGeometry, listArcPoints} from './__fixtures__/testProfiles';

async function createRevision(partsById) {
  const ids = Object.keys(partsById);
  return {
    batchedModel: await createTestModel(Object.values(partsById)),
    partTree: {
      prepareIds: () => [],
      getPartId: index => ids[index],
      getPartIndex: id => ids.indexOf(id),
    },
  };
}

async function listChanges(previousParts, nextParts, renamedIds) {
  const revisions = await Promise.all(
    [previousParts, nextParts].map(createRevision),
  );
  return runInSlices(compareParts(...revisions, renamedIds));
}

function createTube(innerDiameter) {
  return {
    geometry: createTubeGeometry({
      outerDiameter: 0.04,
      innerDiameter,
      length: 0.1,
    }),
  };
}

test('lists nothing for equal parts in another order', async () => {
  expect(
    await listChanges(
      {a: {}, b: createTube(0.01)},
      {b: createTube(0.01), a: {}},
    ),
  ).toEqual([]);
});

test('lists an added part', async () => {
  expect(await listChanges({a: {}}, {a: {}, b: {}})).toEqual([
    {kind: 'added', previousIndex: -1, nextIndex: 1},
  ]);
});

test('lists a removed part', async () => {
  expect(await listChanges({a: {}, b: {}}, {b: {}})).toEqual([
    {kind: 'removed', previousIndex: 0, nextIndex: -1},
  ]);
});

test('lists a part that a mate has moved', async () => {
  expect(
    await listChanges({a: {}}, {a: {position: [0.001, 0, 0]}}),
  ).toMatchObject([{kind: 'moved'}]);
});

test('lists a part that has moved within its Part Studio', async () => {
  const geometry = {
    ...createBoxGeometry(),
    boundsMin: [0, 0, 0],
    boundsMax: [1, 1, 1],
  };

  expect(await listChanges({a: {}}, {a: {geometry}})).toMatchObject([
    {kind: 'moved'},
  ]);
});

test('does not take the rounding of moved vertices for a new shape', async () => {
  const createDisc = center => ({
    geometry: createPrismGeometry(
      [
        listArcPoints({
          center,
          radius: 40,
          stepDegrees: 0.25,
          pointCount: 1440,
        }),
      ],
      10,
    ),
  });

  expect(
    await listChanges({a: createDisc([0, 0])}, {a: createDisc([812.3, 345.6])}),
  ).toMatchObject([{kind: 'moved'}]);
});

test('lists a part that is reshaped within the same box', async () => {
  expect(
    await listChanges({a: createTube(0.01)}, {a: createTube(0.0102)}),
  ).toMatchObject([{kind: 'reshaped'}]);
});

test('lists nothing for a renamed part', async () => {
  expect(await listChanges({a: {}}, {b: {}}, {a: 'b'})).toEqual([]);
});
