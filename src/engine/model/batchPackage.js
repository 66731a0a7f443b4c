import {
  readContainer,
  writeContainer,
} from 'dryfit-functions/shared/binaryContainer';
import {sumBy} from 'es-toolkit';
import {Box3, Vector3} from 'three';

/**
 * The results of a build whose cost grows with the triangle count.
 *
 * @typedef {object} BatchPackage
 * @property {string} sourceKey Identifies the parts and geometries of that build.
 * @property {Box3} restBounds
 * @property {object[]} plans As from planBatches, each with its merged `indices` and
 *   `edgeIndices`. A plan of one copy has neither, since it needs no offsets.
 */

// docs/formats.md describes the package. A change to the results of planBatches,
// mergeBatch or computeRestBounds needs a new version, which discards stored packages.
const FORMAT = {magic: 'DFBP', version: 1};

const isMerged = batch => batch.ranges.length > 1;

/** The indices that the BatchPackage of a BatchedModel would hold. */
export function countMergedIndices({batches}) {
  return sumBy(
    batches.filter(isMerged),
    batch => batch.triangleIndex.count + batch.edgeIndex.count,
  );
}

/** Serializes the BatchPackage of a BatchedModel. */
export function writeBatchPackage({batches, restBounds}, sourceKey) {
  const arrays = {};
  batches.forEach((batch, batchIndex) => {
    const {ranges, triangleIndex, edgeIndex} = batch;
    const getColumn = field =>
      new Uint32Array(ranges.map(range => range[field]));
    arrays[`geometryIndices${batchIndex}`] = getColumn('geometryIndex');
    arrays[`firstInstances${batchIndex}`] = getColumn('firstInstance');
    if (isMerged(batch)) {
      arrays[`indices${batchIndex}`] = triangleIndex.array;
      arrays[`edgeIndices${batchIndex}`] = edgeIndex.array;
    }
  });
  const header = {
    sourceKey,
    boundsMin: restBounds.min.toArray(),
    boundsMax: restBounds.max.toArray(),
    instanceCounts: batches.map(batch => batch.instanceCount),
  };
  return writeContainer({...FORMAT, header, arrays});
}

/** Returns a BatchPackage. Its indices are views of `bytes`. */
export function readBatchPackage(bytes) {
  const {header, arrays} = readContainer(bytes, FORMAT);
  return {
    sourceKey: header.sourceKey,
    restBounds: new Box3(
      new Vector3().fromArray(header.boundsMin),
      new Vector3().fromArray(header.boundsMax),
    ),
    plans: header.instanceCounts.map((instanceCount, batchIndex) => ({
      instanceCount,
      copies: listCopies(
        arrays[`geometryIndices${batchIndex}`],
        arrays[`firstInstances${batchIndex}`],
      ),
      indices: arrays[`indices${batchIndex}`],
      edgeIndices: arrays[`edgeIndices${batchIndex}`],
    })),
  };
}

function listCopies(geometryIndices, firstInstances) {
  const copies = [];
  geometryIndices.forEach((geometryIndex, index) => {
    copies.push({geometryIndex, firstInstance: firstInstances[index]});
  });
  return copies;
}
