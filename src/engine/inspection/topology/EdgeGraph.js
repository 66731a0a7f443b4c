import {Vector3} from 'three';

// A sharper turn between two segments is a corner, not a tessellated curve.
const MAX_TURN_RADIANS = (50 * Math.PI) / 180;
// No third edge marks a CAD vertex on a sheet's boundary. The segments of one
// curve have similar lengths, so a turn between dissimilar ones is a corner.
export const MAX_SEGMENT_LENGTH_RATIO = 2.5;
const MAX_COLLINEAR_TURN_RADIANS = Math.PI / 180;
// The diagonal of a grid cell: how far rounding can move a segment's two ends.
const ROUNDING_STEPS = Math.sqrt(3);

const joint = new Vector3();
const incoming = new Vector3();
const outgoing = new Vector3();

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
    const bucket =
      hashPosition(vertices, vertexIndex * 4) % firstEntries.length;
    const entries = [];
    for (
      let entry = firstEntries[bucket];
      entry >= 0;
      entry = nextEntries[entry]
    ) {
      if (isSamePosition(vertices, edgeIndices[entry], vertexIndex)) {
        entries.push(entry);
      }
    }
    return entries;
  }

  /** The index of the segment between the positions of two vertices, or -1. */
  findSegment(startIndex, endIndex) {
    const {vertices, edgeIndices} = this.geometry;
    const startEntry = this.listEntries(startIndex).find(entry =>
      isSamePosition(vertices, edgeIndices[getOtherEnd(entry)], endIndex),
    );
    return startEntry === undefined ? -1 : startEntry >> 1;
  }

  /** Whether a curve continues through the position of a vertex. */
  isInsideCurve(vertexIndex) {
    const entries = this.listEntries(vertexIndex);
    return entries.length > 0 && this.getNextEntry(entries[0]) !== null;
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
    const {vertices, edgeIndices, isClosed} = this.geometry;
    const entries = this.listEntries(edgeIndices[entry]);
    if (entries.length !== 2) {
      return null;
    }
    const nextEntry = getOtherEnd(
      entries[0] === entry ? entries[1] : entries[0],
    );
    joint.fromArray(vertices, edgeIndices[entry] * 4);
    incoming.fromArray(vertices, edgeIndices[getOtherEnd(entry)] * 4);
    incoming.subVectors(joint, incoming);
    outgoing.fromArray(vertices, edgeIndices[nextEntry] * 4).sub(joint);
    return isCorner(incoming, outgoing, isClosed) ? null : nextEntry;
  }
}

/** Whether two vertices have the same grid coordinates. */
export function isSamePosition(vertices, firstIndex, secondIndex) {
  const first = firstIndex * 4;
  const second = secondIndex * 4;
  return (
    vertices[first] === vertices[second] &&
    vertices[first + 1] === vertices[second + 1] &&
    vertices[first + 2] === vertices[second + 2]
  );
}

/** `first` and `second` are consecutive segments, as vectors in grid steps. */
function isCorner(first, second, isSolid) {
  const minLength = Math.sqrt(Math.min(first.lengthSq(), second.lengthSq()));
  const maxLength = Math.sqrt(Math.max(first.lengthSq(), second.lengthSq()));
  const canBeCurve =
    isSolid || maxLength < MAX_SEGMENT_LENGTH_RATIO * minLength;
  const roundingRadians = ROUNDING_STEPS / minLength;
  return (
    first.angleTo(second) - roundingRadians >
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
