import {
  BoxGeometry,
  CylinderGeometry,
  Ray,
  Triangle,
  Vector2,
  Vector3,
} from 'three';
import {buildPartMesh} from '../../../../functions/geometry/buildPartMesh';
import {projectDecal} from './projectDecal';

function createFace({attributes, index}) {
  return {
    positions: attributes.position.array,
    indices: index.array,
    color: [1, 1, 1, 1],
  };
}

function runProjection(mesh, mapping, faceBox) {
  const steps = projectDecal(mesh, mapping, faceBox);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

function createSystem(originZ = 0) {
  return {
    origin: {x: 0, y: 0, z: originZ},
    xAxis: {x: 1, y: 0, z: 0},
    yAxis: {x: 0, y: 1, z: 0},
    zAxis: {x: 0, y: 0, z: 1},
  };
}

/** An image 1 m high, with its `anchorU` and its middle row at the origin. */
function createUvTransform(widthMeters, anchorU = 0.5) {
  return {m00: 1 / widthMeters, m01: 0, m02: anchorU, m10: 0, m11: 1, m12: 0.5};
}

function projectOnCubes(centersX, {planeZ = 0.5, faceBox} = {}) {
  const mesh = buildPartMesh(
    centersX.map(x => createFace(new BoxGeometry().translate(x, 0, 0))),
  );
  return runProjection(
    mesh,
    {planeSystem: createSystem(planeZ), uvTransform: createUvTransform(5)},
    faceBox,
  );
}

function projectOnCylinder(uvTransform) {
  const mesh = buildPartMesh([
    createFace(new CylinderGeometry(1, 1, 1, 61).rotateX(Math.PI / 2)),
  ]);
  return runProjection(mesh, {
    cylinderSystem: createSystem(),
    radius: 1,
    uvTransform,
  });
}

/** Returns the `[u, v]` within the image that a ray sees, or null. */
function sampleUv({positions, uvs}, origin, direction) {
  const ray = new Ray(new Vector3(...origin), new Vector3(...direction));
  for (let vertex = 0; vertex < positions.length / 3; vertex += 3) {
    const corners = [vertex, vertex + 1, vertex + 2];
    const points = corners.map(corner =>
      new Vector3().fromArray(positions, corner * 3),
    );
    const cornerUvs = corners.map(corner =>
      new Vector2().fromArray(uvs, corner * 2),
    );
    const hit = ray.intersectTriangle(...points, true, new Vector3());
    const uv =
      hit &&
      Triangle.getInterpolation(
        hit,
        ...points,
        ...cornerUvs,
        new Vector2(),
      ).toArray();
    if (uv?.every(value => value >= 0 && value <= 1)) {
      return uv;
    }
  }
  return null;
}

function sampleCylinderUv(decal, angle, z) {
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  return sampleUv(decal, [2 * x, 2 * y, z], [-x, -y, 0]);
}

function matchUv(u, v) {
  return [expect.closeTo(u, 2), expect.closeTo(v, 2)];
}

describe('on a plane', () => {
  test("puts the image's top right towards +x and +y", () => {
    expect(sampleUv(projectOnCubes([0]), [0.25, 0.4, 2], [0, 0, -1])).toEqual(
      matchUv(0.55, 0.1),
    );
  });

  test('excludes the opposite face', () => {
    expect(
      sampleUv(projectOnCubes([0]), [0.25, 0.4, -2], [0, 0, 1]),
    ).toBeNull();
  });

  test('excludes a coplanar face outside faceBox', () => {
    const faceBox = {
      minCorner: {x: -0.5, y: -0.5, z: 0.5},
      maxCorner: {x: 0.5, y: 0.5, z: 0.5},
    };
    expect(
      sampleUv(projectOnCubes([0, 2], {faceBox}), [2, 0.1, 2], [0, 0, -1]),
    ).toBeNull();
  });

  test('is null when no face lies in the plane', () => {
    expect(projectOnCubes([0], {planeZ: 0.7})).toBeNull();
  });
});

describe('on a cylinder', () => {
  test('maps arc length to u and height to v', () => {
    expect(
      sampleCylinderUv(projectOnCylinder(createUvTransform(2)), 0.5, 0.25),
    ).toEqual(matchUv(0.75, 0.25));
  });

  test('ends the image on one side of the cut and starts it on the other', () => {
    const decal = projectOnCylinder(createUvTransform(2 * Math.PI));
    expect(sampleCylinderUv(decal, Math.PI - 0.01, 0)).toEqual(matchUv(1, 0.5));
    expect(sampleCylinderUv(decal, Math.PI + 0.01, 0)).toEqual(matchUv(0, 0.5));
  });

  test('continues past half a turn when anchored at its left edge', () => {
    expect(
      sampleCylinderUv(projectOnCylinder(createUvTransform(5, 0)), 4, 0),
    ).toEqual(matchUv(0.8, 0.5));
  });

  test('continues past half a turn when anchored at its right edge', () => {
    expect(
      sampleCylinderUv(projectOnCylinder(createUvTransform(5, 1)), -4, 0),
    ).toEqual(matchUv(0.2, 0.5));
  });
});
