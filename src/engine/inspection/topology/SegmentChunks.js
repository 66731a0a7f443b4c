const SEGMENTS_PER_CHUNK = 64;
const SPHERE_STRIDE = 4;
// About eight circles at the export's tessellation.
const MAX_RESULT_COUNT = 480;

/**
 * Bounding spheres of runs of consecutive edge segments of a PartGeometry, so
 * that a tap on a heavy part reads few of them. All lengths are grid steps.
 */
export class SegmentChunks {
  constructor(geometry) {
    this.geometry = geometry;
    this.segmentCount = geometry.edgeIndices.length / 2;
    this.chunkCount = Math.ceil(this.segmentCount / SEGMENTS_PER_CHUNK);
    this.spheres = new Float64Array(this.chunkCount * SPHERE_STRIDE);
    for (let chunkIndex = 0; chunkIndex < this.chunkCount; chunkIndex++) {
      this.spheres.set(
        this.computeSphere(chunkIndex),
        chunkIndex * SPHERE_STRIDE,
      );
    }
  }

  getChunkEnd(chunkIndex) {
    return Math.min((chunkIndex + 1) * SEGMENTS_PER_CHUNK, this.segmentCount);
  }

  /** `[x, y, z, radius]`, centred on the chunk's middle vertex. */
  computeSphere(chunkIndex) {
    const {vertices, edgeIndices} = this.geometry;
    const startEntry = 2 * chunkIndex * SEGMENTS_PER_CHUNK;
    const endEntry = 2 * this.getChunkEnd(chunkIndex);
    const middle = edgeIndices[(startEntry + endEntry) / 2] * 4;
    const centerX = vertices[middle];
    const centerY = vertices[middle + 1];
    const centerZ = vertices[middle + 2];
    let radiusSquared = 0;
    for (let entry = startEntry; entry < endEntry; entry++) {
      const offset = edgeIndices[entry] * 4;
      const x = vertices[offset] - centerX;
      const y = vertices[offset + 1] - centerY;
      const z = vertices[offset + 2] - centerZ;
      const distanceSquared = x * x + y * y + z * z;
      if (distanceSquared > radiusSquared) {
        radiusSquared = distanceSquared;
      }
    }
    return [centerX, centerY, centerZ, Math.sqrt(radiusSquared)];
  }

  /**
   * The segments nearest to a ray, nearest first, as `{segmentIndex, fraction,
   * distance}`. `query` is `{gridToRayMatrix, maxDepth, maxDistance}`;
   * the matrix is rigid and maps the ray to the positive Z axis.
   */
  listNearestSegments(query) {
    const results = [];
    let {maxDistance} = query;
    const keepNearest = () =>
      results.sort(compareDistances).splice(MAX_RESULT_COUNT);
    for (const {chunkIndex, distance} of this.listNearestChunks(query)) {
      if (distance > maxDistance) {
        break;
      }
      this.collectSegments(chunkIndex, {...query, maxDistance}, results);
      if (results.length > 2 * MAX_RESULT_COUNT) {
        keepNearest();
        maxDistance = results.at(-1).distance;
      }
    }
    keepNearest();
    return results;
  }

  listNearestChunks({gridToRayMatrix, maxDepth, maxDistance}) {
    const {spheres, chunkCount} = this;
    const m = gridToRayMatrix.elements;
    const chunks = [];
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const offset = chunkIndex * SPHERE_STRIDE;
      const x = transformCoordinate(m, 0, spheres, offset);
      const y = transformCoordinate(m, 1, spheres, offset);
      const depth = transformCoordinate(m, 2, spheres, offset);
      const radius = spheres[offset + 3];
      const distance = Math.sqrt(x * x + y * y) - radius;
      if (
        distance <= maxDistance &&
        depth + radius > 0 &&
        depth - radius <= maxDepth
      ) {
        chunks.push({chunkIndex, distance});
      }
    }
    return chunks.sort(compareDistances);
  }

  collectSegments(chunkIndex, query, results) {
    const {gridToRayMatrix, maxDepth, maxDistance} = query;
    const {vertices, edgeIndices} = this.geometry;
    const m = gridToRayMatrix.elements;
    const chunkEnd = this.getChunkEnd(chunkIndex);
    for (let i = chunkIndex * SEGMENTS_PER_CHUNK; i < chunkEnd; i++) {
      const start = edgeIndices[2 * i] * 4;
      const end = edgeIndices[2 * i + 1] * 4;
      const x = transformCoordinate(m, 0, vertices, start);
      const y = transformCoordinate(m, 1, vertices, start);
      const deltaX = transformCoordinate(m, 0, vertices, end) - x;
      const deltaY = transformCoordinate(m, 1, vertices, end) - y;
      const lineFraction =
        -(x * deltaX + y * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
      const fraction = Math.max(0, Math.min(1, lineFraction));
      const distance = Math.hypot(x + fraction * deltaX, y + fraction * deltaY);
      if (distance > maxDistance) {
        continue;
      }
      const depth =
        (1 - fraction) * transformCoordinate(m, 2, vertices, start) +
        fraction * transformCoordinate(m, 2, vertices, end);
      if (depth > 0 && depth <= maxDepth) {
        results.push({segmentIndex: i, fraction, distance});
      }
    }
  }
}

/** Coordinate `axis` of the point at `offset` of `array`, after the matrix `elements`. */
function transformCoordinate(elements, axis, array, offset) {
  return (
    elements[axis] * array[offset] +
    elements[axis + 4] * array[offset + 1] +
    elements[axis + 8] * array[offset + 2] +
    elements[axis + 12]
  );
}

function compareDistances(first, second) {
  return first.distance - second.distance;
}
