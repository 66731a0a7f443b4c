import {Matrix3, Vector3} from 'three';
import {FACE_SHAPE_UNIT_METERS} from '../shared/geometryPackage.js';
import {findPrincipalAxes} from './findPrincipalAxes.js';

// Float32 rounding decides the direction of a much smaller face.
const MIN_ORIENTED_RADIUS_METERS = 0.0005;

/** The integrals of 1, p and p * transpose(p) over a surface. */
class SurfaceIntegrals {
  area = 0;
  firstMoment = new Vector3();
  // xx, yy, zz, xy, xz, yz
  secondMoments = new Float64Array(6);

  addPoint(point, area) {
    const {x, y, z} = point;
    this.area += area;
    this.firstMoment.addScaledVector(point, area);
    this.secondMoments[0] += x * x * area;
    this.secondMoments[1] += y * y * area;
    this.secondMoments[2] += z * z * area;
    this.secondMoments[3] += x * y * area;
    this.secondMoments[4] += x * z * area;
    this.secondMoments[5] += y * z * area;
  }

  addSurface({area, firstMoment, secondMoments}) {
    this.area += area;
    this.firstMoment.add(firstMoment);
    secondMoments.forEach((moment, index) => {
      this.secondMoments[index] += moment;
    });
  }

  getCentroid() {
    return this.firstMoment.clone().divideScalar(this.area);
  }

  getCovariance() {
    const {x, y, z} = this.getCentroid();
    const [xx, yy, zz, xy, xz, yz] = [
      x * x,
      y * y,
      z * z,
      x * y,
      x * z,
      y * z,
    ].map((product, index) => this.secondMoments[index] / this.area - product);
    return new Matrix3(xx, xy, xz, xy, yy, yz, xz, yz, zz);
  }
}

/** Integrates each CAD face, and the enclosed volume, relative to `origin`. */
function integrateFaces(primitives, {triangleFaces, faceCount}, origin) {
  const faces = Array.from({length: faceCount}, () => new SurfaceIntegrals());
  const [a, b, c, center, side, normal] = Array.from(
    {length: 6},
    () => new Vector3(),
  );
  let volume = 0;
  let triangle = 0;
  for (const {positions, indices} of primitives) {
    for (let corner = 0; corner < indices.length; corner += 3) {
      a.fromArray(positions, indices[corner] * 3).sub(origin);
      b.fromArray(positions, indices[corner + 1] * 3).sub(origin);
      c.fromArray(positions, indices[corner + 2] * 3).sub(origin);
      normal.subVectors(b, a).cross(side.subVectors(c, a));
      volume += a.dot(normal) / 6;

      // These four weights integrate a quadratic over a triangle exactly.
      const area = normal.length() / 2;
      const face = faces[triangleFaces[triangle++]];
      face.addPoint(a, area / 12);
      face.addPoint(b, area / 12);
      face.addPoint(c, area / 12);
      face.addPoint(
        center.addVectors(a, b).add(c).divideScalar(3),
        area * 0.75,
      );
    }
  }
  return {faces: faces.filter(face => face.area > 0), volume};
}

function getTrace(elements) {
  return elements[0] + elements[4] + elements[8];
}

function describeFace(face, partCentroid) {
  const variance = Math.max(getTrace(face.getCovariance().elements), 0);
  return [
    ...face.getCentroid().sub(partCentroid).toArray(),
    Math.sqrt(variance),
    Math.sqrt(face.area),
  ].map(meters => Math.round(meters / FACE_SHAPE_UNIT_METERS));
}

/**
 * The sum of the faces' covariance matrices, each scaled to a trace of about 1. A
 * cross hole that turns about its shaft changes this, and none of the `faceShapes`.
 */
function sumFaceOrientations(faces) {
  const sums = new Array(9).fill(0);
  for (const face of faces) {
    const {elements} = face.getCovariance();
    const scale = getTrace(elements) + MIN_ORIENTED_RADIUS_METERS ** 2;
    elements.forEach((value, index) => {
      sums[index] += value / scale;
    });
  }
  // Adding 0 turns -0 into 0, as JSON does.
  return sums.map(sum => Math.round(sum * 100) / 100 + 0);
}

/** The least and the greatest coordinate of the triangles' corners along a unit `axis`. */
function measureRange(primitives, [x, y, z]) {
  let min = Infinity;
  let max = -Infinity;
  for (const {positions, indices} of primitives) {
    for (let corner = 0; corner < indices.length; corner++) {
      const offset = indices[corner] * 3;
      const coordinate =
        positions[offset] * x +
        positions[offset + 1] * y +
        positions[offset + 2] * z;
      min = Math.min(min, coordinate);
      max = Math.max(max, coordinate);
    }
  }
  // Adding 0 turns -0 into 0, as JSON does.
  return [min + 0, max + 0];
}

/**
 * Returns a part's `shapeSignature`, whose fields docs/formats.md lists, from
 * the unquantized triangle `primitives`. It is null for a part without area.
 */
export function computeShapeSignature(
  primitives,
  {cadFaces, boundsMin, isClosed},
) {
  // A nearby origin keeps the moments precise far from the studio's origin.
  const origin = new Vector3(...boundsMin);
  const {faces, volume} = integrateFaces(primitives, cadFaces, origin);
  if (faces.length === 0) {
    return null;
  }
  const surface = new SurfaceIntegrals();
  faces.forEach(face => surface.addSurface(face));
  const centroid = surface.getCentroid();
  const principalAxes = findPrincipalAxes(surface.getCovariance());
  return {
    areaSquareMeters: surface.area,
    volumeCubicMeters: isClosed ? volume : 0,
    centroid: centroid.clone().add(origin).toArray(),
    principalMoments: principalAxes.map(({moment}) => Math.max(moment, 0)),
    principalAxes: principalAxes.map(({axis}) => axis),
    principalRanges: principalAxes.flatMap(({axis}) =>
      measureRange(primitives, axis),
    ),
    faceOrientations: sumFaceOrientations(faces),
    faceShapes: new Int32Array(
      faces.flatMap(face => describeFace(face, centroid)),
    ),
  };
}
