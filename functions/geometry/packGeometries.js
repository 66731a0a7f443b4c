import {AppError} from '../shared/AppError.js';
import {
  getGeometryByteLength,
  writeGeometryPackage,
} from '../shared/geometryPackage.js';
import {
  MAX_DETAIL_LEVEL,
  MAX_RESPONSE_BYTES,
  RESPONSE_TARGET_BYTES,
} from '../shared/limits.js';
import {encodeBase64, getBase64Length} from './base64.js';
import {attachBvh} from './buildPartGeometry.js';
import {simplifyPart} from './simplifyPart.js';

// The phone reads a package in one task, whose length grows with this count.
const MAX_PACKAGE_PART_COUNT = 1000;

function getEncodedLength(geometry) {
  return geometry ? getBase64Length(getGeometryByteLength(geometry)) : 0;
}

/** Builds a part at `detailLevel`, or coarser if a response cannot hold it. */
function buildTransferableGeometry(mesh, detailLevel) {
  for (let level = detailLevel; level <= MAX_DETAIL_LEVEL; level++) {
    const geometry = attachBvh(simplifyPart(mesh, level));
    if (getEncodedLength(geometry) <= MAX_RESPONSE_BYTES) return geometry;
  }
  throw new AppError(
    'model/too-large',
    `A part exceeds ${MAX_RESPONSE_BYTES} bytes at every detail level.`,
  );
}

/**
 * Packs the leading `parts` (`{key, mesh, detailLevel}`) that fit in one
 * response, and at least one. Returns the base64 package and the other parts.
 */
export function packGeometries(parts) {
  const entries = [];
  let encodedLength = 0;
  for (const {key, mesh, detailLevel} of parts.slice(
    0,
    MAX_PACKAGE_PART_COUNT,
  )) {
    const geometry = mesh && buildTransferableGeometry(mesh, detailLevel);
    encodedLength += getEncodedLength(geometry);
    if (entries.length > 0 && encodedLength > RESPONSE_TARGET_BYTES) break;
    entries.push({key, detailLevel, geometry});
  }
  return {
    packageBase64: encodeBase64(writeGeometryPackage(entries)),
    remainingParts: parts.slice(entries.length),
  };
}
