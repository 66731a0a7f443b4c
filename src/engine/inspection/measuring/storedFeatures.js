import {
  FACE_SHAPE_STRIDE,
  FACE_SHAPE_UNIT_METERS,
} from 'dryfit-functions/shared/geometryPackage';
import {range} from 'es-toolkit';
import {getPartLocation} from '../snapping/snapToFeature';

/**
 * A feature of snapToFeature, with what identifies its part after a CAD edit.
 *
 * @typedef {object} StoredFeature
 * @property {string} partId
 * @property {string} cadPartId The part's id in its Part Studio, which a rename keeps.
 * @property {string} studioKey Changes with every edit of that studio.
 * @property {?number} shapeHash Null for a part without a shape signature.
 * @property {object} shape
 * @property {?object} reducedTap
 */

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashIntegers(integers) {
  return integers.reduce((hash, integer) => {
    const product = Math.imul(hash ^ integer, FNV_PRIME);
    return product ^ (product >>> 15);
  }, FNV_OFFSET_BASIS);
}

/**
 * Hashes the shape signature and position of a PartGeometry, independently of its
 * detail level and face order. findShapeMotion would accept a 0.1 mm change, which
 * alters a readout.
 */
function computeShapeHash({shapeSignature, boundsMin, boundsMax}) {
  if (!shapeSignature) {
    return null;
  }
  const {faceShapes, faceOrientations} = shapeSignature;
  const faceHashes = Int32Array.from(
    range(0, faceShapes.length, FACE_SHAPE_STRIDE),
    start => hashIntegers(faceShapes.slice(start, start + FACE_SHAPE_STRIDE)),
  );
  const bounds = [...boundsMin, ...boundsMax].map(meters =>
    Math.round(meters / FACE_SHAPE_UNIT_METERS),
  );
  const orientations = faceOrientations.map(value => Math.round(value * 100));
  return hashIntegers([...bounds, ...orientations, ...faceHashes.sort()]);
}

function getPartSource(manifest, partIndex) {
  const source = manifest.getSource(manifest.geometryIndices[partIndex]);
  const {studioKey} = manifest.studios[source.studioIndex];
  return {cadPartId: source.partId, studioKey};
}

/** The StoredFeature of a `feature` on the model with these assets. */
export function storeFeature(feature, {batchedModel, manifest}) {
  const {partId, partIndex, shape, reducedTap} = feature;
  return {
    partId,
    ...getPartSource(manifest, partIndex),
    shapeHash: computeShapeHash(batchedModel.getPartGeometry(partIndex)),
    shape,
    reducedTap,
  };
}

/** In a Part Studio, a part's id can derive from its name. Returns -1 for no part. */
function findPartIndex({partId, cadPartId}, {manifest, partTree}, elementKind) {
  const studioPartIndices =
    elementKind === 'partStudio' ? range(partTree.partCount) : [];
  return (
    studioPartIndices.find(
      partIndex => getPartSource(manifest, partIndex).cadPartId === cadPartId,
    ) ?? partTree.getPartIndex(partId)
  );
}

/**
 * Finds a StoredFeature in the `assets` of its model. Returns `{status, feature}`:
 * - 'current', with the `feature` at its part's present pose
 * - 'pending' while that part's geometry has not arrived
 * - 'outdated' if the part was deleted, reshaped, or moved within its studio
 */
export function restoreFeature(stored, assets, {modelId, elementKind}) {
  const {batchedModel, manifest, partTree} = assets;
  const partIndex = findPartIndex(stored, assets, elementKind);
  if (partIndex < 0) {
    return {status: 'outdated'};
  }
  const geometry = batchedModel.getPartGeometry(partIndex);
  if (!geometry) {
    return {status: 'pending'};
  }
  const shapeHash = computeShapeHash(geometry);
  const isUnchanged =
    shapeHash === null || stored.shapeHash === null
      ? stored.studioKey === getPartSource(manifest, partIndex).studioKey
      : stored.shapeHash === shapeHash;
  if (!isUnchanged) {
    return {status: 'outdated'};
  }
  return {
    status: 'current',
    feature: {
      modelId,
      partId: partTree.getPartId(partIndex),
      shape: stored.shape,
      reducedTap: stored.reducedTap,
      ...getPartLocation(batchedModel, partIndex),
    },
  };
}
