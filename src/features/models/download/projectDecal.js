import {VERTEX_STRIDE} from 'dryfit-functions/shared/geometryPackage';
import {Box2, Box3, Matrix3, Matrix4, Triangle, Vector2, Vector3} from 'three';

const FULL_TURN = 2 * Math.PI;
const IMAGE_BOX = new Box2(new Vector2(0, 0), new Vector2(1, 1));
const TOLERANCE_STEPS = 2;
const ITEMS_PER_STEP = 600;

// Rejects a cylinder's flat end, whose vertices also lie at its radius.
const MIN_NORMAL_COSINE = 0.5;

// A surface works in the mapping's coordinate system. `flattenTriangle` returns
// each position of a triangle on the unrolled surface, in metres.
const PLANE = {
  getDistance: point => Math.abs(point.z),
  getNormal: () => new Vector3(0, 0, 1),
  flattenTriangle: points => [points.map(({x, y}) => new Vector2(x, y))],
};

function createCylinder({radius, uvTransform}) {
  // Onshape moves the cut in the angle away from an image that is anchored at
  // its left edge (m02 <= 0) or its right edge (m02 >= 1).
  let minAngle = -Math.PI;
  if (uvTransform.m02 <= 0) {
    minAngle = 0;
  }
  if (uvTransform.m02 >= 1) {
    minAngle = -FULL_TURN;
  }

  function flattenTriangle(points) {
    const firstAngle = Math.atan2(points[0].y, points[0].x);
    const angles = points
      .map(({x, y}) => Math.atan2(y, x))
      .map(
        angle =>
          angle - FULL_TURN * Math.round((angle - firstAngle) / FULL_TURN),
      );
    // A triangle that crosses the cut appears on both sides of it.
    return [-FULL_TURN, 0, FULL_TURN]
      .map(shift => angles.map(angle => angle + shift))
      .filter(shifted =>
        shifted.some(angle => angle > minAngle && angle < minAngle + FULL_TURN),
      )
      .map(shifted =>
        shifted.map(
          (angle, corner) => new Vector2(angle * radius, points[corner].z),
        ),
      );
  }

  return {
    getDistance: ({x, y}) => Math.abs(Math.hypot(x, y) - radius),
    getNormal: ({x, y}) => new Vector3(x, y, 0).normalize(),
    flattenTriangle,
  };
}

/** Returns the triangles of `mesh` that lie on `surface` within `faceBox`. */
function* findSurfaceTriangles(mesh, {surface, surfaceToPartMatrix, faceBox}) {
  const toleranceMeters = mesh.quantizationStep * TOLERANCE_STEPS;
  const boundsMin = new Vector3(...mesh.boundsMin);
  const searchBox = new Box3()
    .set(
      faceBox?.minCorner ?? boundsMin,
      faceBox?.maxCorner ?? new Vector3(...mesh.boundsMax),
    )
    .expandByScalar(toleranceMeters);
  const partToSurfaceMatrix = surfaceToPartMatrix.clone().invert();

  const surfacePoints = new Map();
  const point = new Vector3();
  for (let vertex = 0; vertex < mesh.vertexCount; vertex++) {
    if (vertex % ITEMS_PER_STEP === 0) {
      yield;
    }
    point
      .fromArray(mesh.vertices, vertex * VERTEX_STRIDE)
      .multiplyScalar(mesh.quantizationStep)
      .add(boundsMin);
    if (!searchBox.containsPoint(point)) {
      continue;
    }
    point.applyMatrix4(partToSurfaceMatrix);
    if (surface.getDistance(point) <= toleranceMeters) {
      surfacePoints.set(vertex, point.clone());
    }
  }

  const triangles = [];
  for (let corner = 0; corner < mesh.indices.length; corner += 3) {
    if (corner % ITEMS_PER_STEP === 0) {
      yield;
    }
    if (!surfacePoints.has(mesh.indices[corner])) {
      continue;
    }
    const points = [0, 1, 2].map(offset =>
      surfacePoints.get(mesh.indices[corner + offset]),
    );
    if (points.every(Boolean)) {
      triangles.push(points);
    }
  }
  return triangles;
}

/**
 * A generator for runInSlices that maps one of Onshape's planar or cylindrical
 * image mappings onto a part mesh.
 * Returns an overlay of the triangles that the image touches, or null if there
 * are none. `faceBox` (optional) keeps it off other faces on the same surface.
 */
export function* projectDecal(mesh, mapping, faceBox) {
  const {origin, xAxis, yAxis, zAxis} =
    mapping.planeSystem ?? mapping.cylinderSystem;
  const surface = mapping.planeSystem ? PLANE : createCylinder(mapping);
  const surfaceToPartMatrix = new Matrix4()
    .makeBasis(xAxis, yAxis, zAxis)
    .setPosition(origin.x, origin.y, origin.z);
  // Onshape's v runs up the image; a texture's runs down from its top row.
  const {m00, m01, m02, m10, m11, m12} = mapping.uvTransform;
  const uvMatrix = new Matrix3(m00, m01, m02, -m10, -m11, 1 - m12, 0, 0, 1);

  const positions = [];
  const normals = [];
  const uvs = [];
  for (const points of yield* findSurfaceTriangles(mesh, {
    surface,
    surfaceToPartMatrix,
    faceBox,
  })) {
    yield;
    const cosine = Triangle.getNormal(...points, new Vector3()).dot(
      surface.getNormal(points[0]),
    );
    if (Math.abs(cosine) < MIN_NORMAL_COSINE) {
      continue;
    }
    for (const flatPoints of surface.flattenTriangle(points)) {
      const triangleUvs = flatPoints.map(point => point.applyMatrix3(uvMatrix));
      if (!new Box2().setFromPoints(triangleUvs).intersectsBox(IMAGE_BOX)) {
        continue;
      }
      points.forEach((point, corner) => {
        const normal = surface.getNormal(point).multiplyScalar(cosine);
        positions.push(...point.clone().applyMatrix4(surfaceToPartMatrix));
        normals.push(...normal.transformDirection(surfaceToPartMatrix));
        uvs.push(...triangleUvs[corner]);
      });
    }
  }
  if (positions.length === 0) {
    return null;
  }

  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    uvs: new Float32Array(uvs),
    indices: Uint32Array.from(
      {length: positions.length / 3},
      (_, index) => index,
    ),
    wrapS: 'none',
    wrapT: 'none',
    alphaMode: 'BLEND',
    color: [1, 1, 1, 1],
  };
}
