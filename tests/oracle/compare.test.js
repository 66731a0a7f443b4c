import {mapValues, range} from 'es-toolkit';
import {MathUtils, Quaternion, Vector3} from 'three';
import {BUILT_DETAIL_LEVELS} from '../../functions/shared/detailLevels.js';
import {buildModel} from './support/buildModel.js';
import {engine} from './support/engine.js';
import {DESIGN_COUNT, generateDesign} from './support/generateDesign.js';
import {loadKernelPart} from './support/kernel/loadKernelPart.js';
import {Random} from './support/random.js';

// Each assembly has one part in each role, and a part's id is its role.
const ROLES = ['unchanged', 'moved', 'reshaped', 'removed', 'added'];
const FIRST_SEED = 3000;

const comparisons = [];

/** Changes one dimension by 0.5 or 1 mm. */
function reshapeDesign(design, random) {
  const dimensions = structuredClone(design.dimensions);
  const hole = dimensions.holes?.[0];
  const [owner, name] = random.drawItem([
    [dimensions, 'length'],
    hole ? [hole, 'diameter'] : [dimensions, 'tipDiameter'],
    hole ? [hole, 'y'] : [dimensions, 'shoulderZ'],
  ]);
  owner[name] += random.drawDimension(0.5, 1);
  return {...design, dimensions};
}

/** Translates the part within its Part Studio, and rotates every other one. */
function moveDesign(design, random) {
  const translation = design.studioPose.translation.map(
    value => value + random.drawDimension(0.5, 40),
  );
  const rotation = random.drawBoolean() && {
    axis: random.drawDirection().toArray(),
    angleDegrees: random.drawFloat(5, 175),
  };
  return {
    ...design,
    studioPose: {...design.studioPose, ...rotation, translation},
  };
}

async function buildAssets(partsById, matricesById, detailLevel) {
  const ids = Object.keys(partsById);
  const model = await buildModel(
    ids.map(id => ({
      ...partsById[id],
      partToModelMatrix: matricesById[id],
      detailLevel,
    })),
  );
  return engine.createTestAssets(model, ids);
}

async function compareAssembly(seed) {
  const random = new Random(FIRST_SEED + seed);
  const parts = {};
  const matrices = {};
  for (const [index, role] of ROLES.entries()) {
    parts[role] = await loadKernelPart(
      generateDesign(seed * ROLES.length + index),
    );
    matrices[role] = random.drawPose(3);
  }
  const {added, ...previousParts} = parts;
  const nextParts = {
    added,
    unchanged: parts.unchanged,
    moved: await loadKernelPart(moveDesign(parts.moved.design, random)),
    reshaped: await loadKernelPart(
      reshapeDesign(parts.reshaped.design, random),
    ),
  };
  const level = BUILT_DETAIL_LEVELS[seed % BUILT_DETAIL_LEVELS.length];
  const nextLevel = random.drawBoolean()
    ? level
    : random.drawItem(BUILT_DETAIL_LEVELS);
  const previous = await buildAssets(previousParts, matrices, level);
  const next = await buildAssets(nextParts, matrices, nextLevel);
  const changes = await engine.runInSlices(
    engine.compareModels(previous, next),
  );
  const getId = ({previousIndex, nextIndex}) =>
    previous.partTree.getPartId(previousIndex) ??
    next.partTree.getPartId(nextIndex);
  return {
    seed,
    previousParts,
    nextParts,
    changesById: Object.fromEntries(
      changes.map(change => [getId(change), change]),
    ),
  };
}

/** Each comparison's `{amount, previous, next}` for the part in `role`. */
function listCases(role) {
  return comparisons.map(({changesById, previousParts, nextParts}) => ({
    amount: changesById[role].amount,
    previous: previousParts[role],
    next: nextParts[role],
  }));
}

function getKernelAngleDegrees({previous, next}) {
  const getRotation = part =>
    new Quaternion().setFromRotationMatrix(part.designToPartMatrix);
  return MathUtils.radToDeg(getRotation(previous).angleTo(getRotation(next)));
}

beforeAll(async () => {
  for (const seed of range(DESIGN_COUNT / ROLES.length)) {
    comparisons.push(await compareAssembly(seed));
  }
}, 600_000);

test('exactly the four changed parts are listed, each by its kind, at every detail level', () => {
  const listed = comparisons.map(({seed, changesById}) => ({
    seed,
    ...mapValues(changesById, change => change.uncertainty ?? change.kind),
  }));

  expect(listed).toEqual(
    comparisons.map(({seed}) => ({
      seed,
      added: 'added',
      removed: 'removed',
      moved: 'moved',
      reshaped: 'reshaped',
    })),
  );
});

test('a translation is within 0.05 mm of the kernel’s', () => {
  const cases = listCases('moved').filter(
    move => getKernelAngleDegrees(move) < 0.001,
  );
  const getPosition = part =>
    new Vector3().setFromMatrixPosition(part.designToPartMatrix);

  expect(cases.length).toBeGreaterThan(10);
  expect(cases.map(({amount}) => amount.distanceMeters)).toEqual(
    cases.map(({previous, next}) =>
      expect.closeTo(getPosition(previous).distanceTo(getPosition(next)), 4),
    ),
  );
});

test('the rotation of a plate is within 0.05° of the kernel’s', () => {
  const cases = listCases('moved').filter(
    ({next}) => next.design.family === 'plate',
  );

  expect(cases.map(({amount}) => amount.angleDegrees)).toEqual(
    cases.map(move => expect.closeTo(getKernelAngleDegrees(move), 1)),
  );
});

test('a changed length without ≈ is within 0.05 mm of the design’s', () => {
  const getLength = part => part.design.dimensions.length / 1000;
  const cases = listCases('reshaped').filter(({amount}) =>
    amount.sides.some(side => !side.isApproximate),
  );

  expect(cases.length).toBeGreaterThan(5);
  expect(cases.map(({amount}) => amount.sides)).toEqual(
    cases.map(({previous, next}) => [
      {
        previousMeters: expect.closeTo(getLength(previous), 4),
        nextMeters: expect.closeTo(getLength(next), 4),
        isApproximate: false,
      },
    ]),
  );
});
