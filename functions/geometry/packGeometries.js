import {createHash} from 'node:crypto';
import {AppError} from '../shared/AppError.js';
import {
  getGeometryByteLength,
  writeGeometryPackage,
} from '../shared/geometryPackage.js';
import {
  MAX_DETAIL_LEVEL,
  MAX_PACKAGE_BYTES,
  MAX_PACKAGE_PART_COUNT,
  RESPONSE_TARGET_BYTES,
} from '../shared/limits.js';
import {encodeBase64, getBase64Length} from './base64.js';
import {attachBvh} from './buildPartGeometry.js';
import {simplifyPart} from './simplifyPart.js';

// A part that one response builds but cannot hold is needed by the next.
const latestBuilds = new WeakMap();

function getEncodedLength(geometry) {
  return geometry ? getBase64Length(getGeometryByteLength(geometry)) : 0;
}

/** Builds a part at `detailLevel`, or coarser if a package cannot hold it. */
function buildTransferableGeometry(mesh, detailLevel) {
  const latestBuild = latestBuilds.get(mesh);
  if (latestBuild?.detailLevel === detailLevel) {
    return latestBuild.geometry;
  }
  for (let level = detailLevel; level <= MAX_DETAIL_LEVEL; level++) {
    const geometry = attachBvh(simplifyPart(mesh, level));
    if (getEncodedLength(geometry) <= MAX_PACKAGE_BYTES) {
      latestBuilds.set(mesh, {detailLevel, geometry});
      return geometry;
    }
  }
  throw new AppError(
    'model/too-large',
    `A part exceeds ${MAX_PACKAGE_BYTES} bytes at every detail level.`,
  );
}

function buildLeadingEntries(parts) {
  const entries = [];
  let encodedLength = 0;
  for (const {key, mesh, detailLevel} of parts) {
    const geometry = mesh && buildTransferableGeometry(mesh, detailLevel);
    encodedLength += getEncodedLength(geometry);
    if (entries.length > 0 && encodedLength > RESPONSE_TARGET_BYTES) {
      break;
    }
    entries.push({key, detailLevel, geometry});
    if (entries.length === MAX_PACKAGE_PART_COUNT) {
      break;
    }
  }
  return entries;
}

/**
 * Packs the leading `parts` (`{key, mesh, detailLevel}`) that fit in one
 * response, and returns the base64 package and the other parts. A part too
 * large for one response is packed alone: `packageBase64` is then the chunk at
 * `chunkIndex`, and `chunks` describes the whole.
 */
export function packGeometries(parts, chunkIndex = 0) {
  const entries = buildLeadingEntries(parts);
  const remainingParts = parts.slice(entries.length);
  const bytes = writeGeometryPackage(entries);
  const base64 = encodeBase64(bytes);
  if (getEncodedLength(entries[0].geometry) <= RESPONSE_TARGET_BYTES) {
    return {packageBase64: base64, chunks: null, remainingParts};
  }

  const chunkStart = chunkIndex * RESPONSE_TARGET_BYTES;
  return {
    packageBase64: base64.slice(chunkStart, chunkStart + RESPONSE_TARGET_BYTES),
    chunks: {
      count: Math.ceil(base64.length / RESPONSE_TARGET_BYTES),
      checksum: createHash('sha256').update(bytes).digest('hex'),
      detailLevel: entries[0].detailLevel,
    },
    remainingParts,
  };
}
