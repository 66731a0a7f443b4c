import {Vector3} from 'three';
import {getVertexPoint} from '../model';

// A sharper turn between two segments is a corner, not a tessellated curve.
const MAX_TURN_RADIANS = (50 * Math.PI) / 180;
// No third edge marks a CAD vertex on a sheet's boundary. The segments of one
// curve have similar lengths, so a turn between dissimilar ones is a corner.
const MAX_SEGMENT_LENGTH_RATIO = 2.5;
const MAX_COLLINEAR_TURN_RADIANS = Math.PI / 180;

/**
 * The CAD edges of a PartGeometry, joined by position, since each face has
 * vertices of its own. An entry is an index into `edgeIndices`: one end of a
 * segment. A hash table in typed arrays is quick to build for a heavy part.
 */
export class EdgeGraph {
  constructor(geometry) {
    const {vertices, edgeIndices} = geometry;
    const bucketCount = edgeIndices.length + 1;
    const firstEntries = new Int32Array(bucketCount).fill(-1);
    const nextEntries = new Int32Array(edgeIndices.length);
    for (let entry = 0; entry < bucketCount - 1; entry++) {
      const bucket =
        hashPosition(vertices, edgeIndices[entry] * 4) % bucketCount;
      nextEntries[entry] = firstEntries[bucket];
      firstEntries[bucket] = entry;
    }
    Object.assign(this, {geometry, firstEntries, nextEntries});
  }

  /** The entries of `edgeIndices` at the position of a vertex. */
  listEntries(vertexIndex) {
    const {firstEntries, nextEntries} = this;
    const {vertices, edgeIndices} = this.geometry;
    const offset = vertexIndex * 4;
    const bucket = hashPosition(vertices, offset) % firstEntries.length;
    const entries = [];
    for (
      let entry = firstEntries[bucket];
      entry >= 0;
      entry = nextEntries[entry]
    ) {
      const other = edgeIndices[entry] * 4;
      if (
        vertices[other] === vertices[offset] &&
        vertices[other + 1] === vertices[offset + 1] &&
        vertices[other + 2] === vertices[offset + 2]
      ) {
        entries.push(entry);
      }
    }
    return entries;
  }

  /**
   * The curve through a segment: its `segmentIndices`, and its `vertexIndices`
   * from corner to corner. A closed curve ends at the position where it starts.
   */
  traceCurve(segmentIndex) {
    const forward = this.followEntries(segmentIndex * 2 + 1);
    const isClosed =
      this.getNextEntry(forward[forward.length - 1]) === forward[0];
    const backward = isClosed
      ? [segmentIndex * 2]
      : this.followEntries(segmentIndex * 2);
    const entries = backward.reverse().concat(forward);
    return {
      segmentIndices: entries.map(entry => entry >> 1),
      vertexIndices: entries.map(entry => this.geometry.edgeIndices[entry]),
    };
  }

  followEntries(firstEntry) {
    const entries = [firstEntry];
    let entry = this.getNextEntry(firstEntry);
    while (entry !== null && entry !== firstEntry) {
      entries.push(entry);
      entry = this.getNextEntry(entry);
    }
    return entries;
  }

  /** The far end of the segment that continues past `entry`, or null at a corner. */
  getNextEntry(entry) {
    const {geometry} = this;
    const entries = this.listEntries(geometry.edgeIndices[entry]);
    if (entries.length !== 2) {
      return null;
    }
    const nextEntry = getOtherEnd(
      entries[0] === entry ? entries[1] : entries[0],
    );
    const getPoint = each =>
      getVertexPoint(geometry, geometry.edgeIndices[each]);
    const point = getPoint(entry);
    const incoming = new Vector3().subVectors(
      point,
      getPoint(getOtherEnd(entry)),
    );
    const outgoing = getPoint(nextEntry).sub(point);
    return isCorner(incoming, outgoing, geometry) ? null : nextEntry;
  }
}

function isCorner(incoming, outgoing, {isClosed}) {
  const lengths = [incoming.length(), outgoing.length()];
  const canBeCurve =
    isClosed ||
    Math.max(...lengths) < MAX_SEGMENT_LENGTH_RATIO * Math.min(...lengths);
  return (
    incoming.angleTo(outgoing) >
    (canBeCurve ? MAX_TURN_RADIANS : MAX_COLLINEAR_TURN_RADIANS)
  );
}

function getOtherEnd(entry) {
  return entry ^ 1;
}

function hashPosition(vertices, offset) {
  return (
    vertices[offset] * 7919 +
    vertices[offset + 1] * 1543 +
    vertices[offset + 2] * 193
  );
}
