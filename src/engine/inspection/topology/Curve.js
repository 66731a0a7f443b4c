import {once, sumBy} from 'es-toolkit';
import {Box3, MathUtils, Vector3} from 'three';
import {CHORD_ERROR_METERS} from '../accuracy';
import {
  alignToGridAxis,
  fitCircle,
  fitLine,
  getFitTolerance,
  getRadialOffset,
  MIN_CIRCLE_POINT_COUNT,
  sampleIndices,
} from '../fitting';

const MAX_SAMPLE_COUNT = 256;
// The export's curves turn by about 6° at each vertex.
const MAX_EXPORTED_TURN_RADIANS = MathUtils.degToRad(10.5);

/**
 * A polyline in the part frame, from corner to corner or closed. `listFaces`
 * returns the CadFaces that it lies on.
 */
export class Curve {
  constructor({points, coordinateErrorMeters, listFaces}) {
    this.points = points;
    this.samples = sampleIndices(points.length, MAX_SAMPLE_COUNT).map(
      index => points[index],
    );
    this.coordinateErrorMeters = coordinateErrorMeters;
    this.isClosed = points[0].equals(points.at(-1));
    this.ends = this.isClosed ? [] : [points[0], points.at(-1)];
    this.listFaces = once(listFaces);
    this.getLine = once(() => this.computeLine());
    this.getCircle = once(() => this.computeCircle());
    this.getRim = once(() => this.estimateRim());
  }

  getPolylineLength() {
    const {points} = this;
    return sumBy(points.slice(1), (point, i) => point.distanceTo(points[i]));
  }

  /** The fit of the point `ends[endIndex]`. */
  getCorner(endIndex) {
    return {
      origin: this.ends[endIndex],
      offsetErrorMeters: Math.sqrt(3) * this.coordinateErrorMeters,
    };
  }

  isStraight(toleranceMeters = getFitTolerance(this.coordinateErrorMeters)) {
    if (this.isClosed) {
      return false;
    }
    const [origin, end] = this.ends;
    const chord = {origin, direction: end.clone().sub(origin).normalize()};
    return this.samples.every(
      point => getRadialOffset(chord, point).length() <= toleranceMeters,
    );
  }

  /** The fit of a line, or null if the curve is not straight. */
  computeLine() {
    if (!this.isStraight()) {
      return null;
    }
    // A shallow arc can be exported as a single segment.
    const isChord = this.listFaces().some(face =>
      face.isBentBetween(...this.ends),
    );
    const {offsetErrorMeters} = this.getCorner(0);
    const line = fitLine(
      ...this.ends,
      offsetErrorMeters + (isChord ? CHORD_ERROR_METERS : 0),
    );
    return alignToGridAxis(line) ?? line;
  }

  /** The fit of a circle, or null if the curve is neither a circle nor an arc. */
  computeCircle() {
    const circle = fitCircle(this.samples, this.coordinateErrorMeters);
    if (circle && this.canBePolygon()) {
      circle.sizeErrorMeters = circle.radiusMeters;
    }
    return circle;
  }

  /** On a flat sheet, no curved face tells a coarse circle from a regular polygon. */
  canBePolygon() {
    const [a, b, c] = this.points;
    return (
      c !== undefined &&
      b.clone().sub(a).angleTo(c.clone().sub(b)) > MAX_EXPORTED_TURN_RADIANS &&
      !this.listFaces().some(face => face.isCurved)
    );
  }

  /**
   * A rough `{center, normal, radiusMeters}` of what the curve surrounds, at a
   * fraction of the cost of a fit. Null for a straight curve.
   */
  estimateRim() {
    const {points, samples} = this;
    if (points.length < MIN_CIRCLE_POINT_COUNT || this.isStraight()) {
      return null;
    }
    const [a, b] = [1, 2].map(third =>
      points[Math.floor((third * points.length) / 3)].clone().sub(points[0]),
    );
    const normal = a.clone().cross(b);
    if (normal.lengthSq() === 0) {
      return null;
    }
    const center = this.isClosed
      ? new Box3().setFromPoints(samples).getCenter(new Vector3())
      : getCircumcenter(a, b).add(points[0]);
    return {
      center,
      normal: normal.normalize(),
      radiusMeters: Math.min(...samples.map(point => point.distanceTo(center))),
    };
  }
}

/** The centre of the circle through the origin, `a` and `b`. */
function getCircumcenter(a, b) {
  const normal = a.clone().cross(b);
  return b
    .clone()
    .multiplyScalar(a.lengthSq())
    .addScaledVector(a, -b.lengthSq())
    .cross(normal)
    .divideScalar(2 * normal.lengthSq());
}
