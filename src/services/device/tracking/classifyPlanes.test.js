import {classifyPlanes} from './classifyPlanes';

function createPlane(y, kind = null) {
  return {kind, orientation: 'horizontal', center: [0, y, 0]};
}

test.each([
  ['a plane far below the camera', [0], 1.4, ['floor']],
  ['a lone plane near the camera', [0.74], 1.2, ['table']],
  ['a plane above another', [0, 0.4], 1.6, ['floor', 'table']],
  ['a step', [0, 0.18], 1.6, ['floor', 'floor']],
  ['a plane above the camera', [0, 2.5], 1.6, ['floor', 'ceiling']],
])('classifies %s by height', (_title, heights, cameraY, expectedKinds) => {
  const planes = heights.map(y => createPlane(y));

  expect(classifyPlanes(planes, cameraY).map(({kind}) => kind)).toEqual(
    expectedKinds,
  );
});

test("keeps the platform's classification", () => {
  const planes = [createPlane(-1), createPlane(0, 'floor')];

  expect(classifyPlanes(planes, 1.5)[1].kind).toBe('floor');
});
