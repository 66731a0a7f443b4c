import {Vector3} from 'three';
import {BatchedModel} from './BatchedModel';
import {planRadialExplode} from './explodePlan';
import {mergeBatch} from './mergeBatch';
import {computeRestBounds} from './modelBounds';
import {PartTable} from './PartTable';
import {planBatches} from './planBatches';
import {processInChunks, runInSlices} from './runInSlices';

const PARTS_PER_STEP = 500;

/**
 * Builds a BatchedModel in short slices of work. `source` holds:
 * - `geometries`: the distinct PartGeometry objects; null for a failed part
 * - `geometryIndices`: for each part, its index in `geometries`
 * - `partToModelMatrices`: for each part, a row-major 3x4 matrix
 * - `cadHiddenPartIndices` (optional): the parts that `restBounds` leaves out
 *
 * `batchPackage`, from an earlier build of an equal `source`, saves most of the work.
 */
export function createBatchedModel(source, {batchPackage, signal} = {}) {
  return runInSlices(buildModel(source, batchPackage), signal);
}

function* buildModel(source, batchPackage) {
  yield;
  const partTable = new PartTable(source);
  const {partCount, geometries, partCounts} = partTable;
  yield;
  yield* processInChunks(partCount, PARTS_PER_STEP, (start, end) =>
    partTable.writeRestRecords(start, end),
  );
  const restBounds =
    batchPackage?.restBounds ?? (yield* computeRestBounds(partTable));
  const center = restBounds.getCenter(new Vector3());
  const radialPlan = yield* planRadialExplode(partTable, center);
  yield* processInChunks(partCount, PARTS_PER_STEP, (start, end) =>
    partTable.writeExplodeOffsets(radialPlan, start, end),
  );
  const plans =
    batchPackage?.plans ?? (yield* planBatches(geometries, partCounts));
  const batches = [];
  for (const plan of plans) {
    batches.push(yield* mergeBatch(plan, partTable));
  }
  yield;
  const {cadHiddenPartIndices} = source;
  return new BatchedModel({
    partTable,
    batches,
    restBounds,
    radialPlan,
    cadHiddenPartIndices,
  });
}
