import * as fc from 'fast-check';
import {Matrix3, Matrix4, Quaternion, Vector3} from 'three';
import {findSurfacePatch} from './surfacePatch';
import {
  createTestFloor,
  createTestPose,
  createTestWall,
  TEST_PROJECTION,
} from './__fixtures__/testSurfaces';

function findPatch(pose, planes) {
  return findSurfacePatch({pose, projection: TEST_PROJECTION, planes});
}

function getPatchAxis(patch, axis) {
  return new Vector3(...axis).applyQuaternion(
    new Quaternion(...patch.pose.quaternion),
  );
}

/** Projects with three's 4 × 4 matrices, independently of the homography. */
function projectToPhoto(pose, worldPoint) {
  const {left, right, top, bottom} = TEST_PROJECTION;
  const {x, y} = worldPoint
    .clone()
    .sub(new Vector3(...pose.position))
    .applyQuaternion(new Quaternion(...pose.quaternion).invert())
    .applyMatrix4(
      new Matrix4().makePerspective(left, right, top, bottom, 1, 10),
    );
  return [(1 + x) / 2, (1 - y) / 2];
}

function mapToPhoto(patch, x, y) {
  const point = new Vector3(x, y, 1).applyMatrix3(
    new Matrix3().fromArray(patch.patchToPhotoMatrix),
  );
  return [point.x / point.z, point.y / point.z];
}

const createRange = (min, max) =>
  fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);

describe.each([
  ['floor', createTestFloor()],
  ['wall', createTestWall()],
])('on a %s', (_name, plane) => {
  const poses = fc
    .tuple(createRange(0.6, 1), createRange(0.6, 1), createRange(-0.6, 0.6))
    .map(position => createTestPose(position, [0, 0, 0]));

  test('rectification samples each surface point where the camera saw it', () => {
    fc.assert(
      fc.property(
        poses,
        createRange(-1, 1),
        createRange(-1, 1),
        (pose, x, y) => {
          const patch = findPatch(pose, [plane]);
          const worldPoint = getPatchAxis(patch, [x, 0, -y])
            .multiplyScalar(patch.widthMeters / 2)
            .add(new Vector3(...patch.pose.position));
          const expected = projectToPhoto(pose, worldPoint);
          expect(mapToPhoto(patch, x, y)).toEqual(
            expected.map(value => expect.closeTo(value, 9)),
          );
        },
      ),
      {seed: 1},
    );
  });

  test('the photo holds the whole patch', () => {
    fc.assert(
      fc.property(
        poses,
        fc.constantFrom(-1, 1),
        fc.constantFrom(-1, 1),
        (pose, x, y) => {
          const photoPoint = mapToPhoto(findPatch(pose, [plane]), x, y);
          expect(photoPoint.every(value => value > 0 && value < 1)).toBe(true);
        },
      ),
      {seed: 2},
    );
  });

  test('the patch faces along the normal', () => {
    const patch = findPatch(createTestPose([1, 1, 0.3], [0, 0, 0]), [plane]);
    expect(
      getPatchAxis(patch, [0, 1, 0]).distanceTo(new Vector3(...plane.normal)),
    ).toBeCloseTo(0);
  });
});

test('a wall patch is upright', () => {
  const patch = findPatch(createTestPose([1, 0.4, 0.5], [0, 0, 0]), [
    createTestWall(),
  ]);
  expect(getPatchAxis(patch, [0, 0, 1]).y).toBeCloseTo(-1);
});

test('the patch stays on a small table above the floor', () => {
  const table = createTestFloor({center: [0, 0.7, 0], sizeMeters: 0.3});
  const patch = findPatch(createTestPose([0, 1.5, 0.5], table.center), [
    createTestFloor(),
    table,
  ]);
  expect(patch.widthMeters).toBeGreaterThan(0.25);
  expect(patch.widthMeters).toBeLessThanOrEqual(0.3);
});

test("uses a plane that is below the screen's centre", () => {
  const table = createTestFloor({center: [0, 0, 0.6], sizeMeters: 1});
  const patch = findPatch(createTestPose([0, 0.8, 1], [0, 0, 0]), [table]);
  expect(patch.pose.position[2]).toBeGreaterThan(0.1);
});

test('finds no patch without a plane in view', () => {
  expect(
    findPatch(createTestPose([0, 1, 1], [0, 3, 0]), [createTestFloor()]),
  ).toBeNull();
});

test('finds no patch on a plane seen at a grazing angle', () => {
  const table = createTestFloor({sizeMeters: 1});
  expect(findPatch(createTestPose([0, 0.2, 2], [0, 0, 0]), [table])).toBeNull();
});
