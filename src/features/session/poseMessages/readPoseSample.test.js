import {Group, PerspectiveCamera, Vector3} from 'three';

import {readPoseSample} from './readPoseSample';

const PLACED = {hasOrigin: true, followedUserId: null, invitationId: null};

const readPoseMessage = (...args) => readPoseSample(...args).message;

/** The space is 5 m from the world origin, turned 90°; a pick echoes its point. */
function createScene({touchPoint = null, viewMode = 'ar'} = {}) {
  const spaceRoot = new Group();
  spaceRoot.position.set(5, 0, 0);
  spaceRoot.rotation.y = Math.PI / 2;
  spaceRoot.updateMatrixWorld();
  const camera = new PerspectiveCamera();
  camera.position.set(7, 1, 0);
  camera.rotation.y = Math.PI / 2;
  camera.updateMatrixWorld();
  return {
    getCamera: () => camera,
    getSpaceToWorldMatrix: () => spaceRoot.matrixWorld.clone(),
    getViewMode: () => viewMode,
    getViewport: () => ({width: 400, height: 800}),
    getUncoveredCenter: () => [200, 250],
    getTouchPoint: () => touchPoint,
    pickPart: (x, y) => ({
      modelId: 'model',
      partId: 'part',
      partPoint: new Vector3(x, y, 0),
    }),
  };
}

const matchApproximately = values => values.map(value => expect.closeTo(value));

test('points with the screen centre', () => {
  expect(readPoseMessage(createScene(), PLACED).pointer).toEqual({
    x: 200,
    y: 400,
    z: 0,
  });
});

test('points with the centre of the uncovered area in the 3D view', () => {
  const scene = createScene({viewMode: '3d'});

  expect(readPoseMessage(scene, PLACED).pointer).toEqual({
    x: 200,
    y: 250,
    z: 0,
  });
});

test('points with a held finger instead of the screen centre', () => {
  const scene = createScene({touchPoint: {x: 30, y: 50}});

  expect(readPoseMessage(scene, PLACED).pointer).toEqual({x: 30, y: 50, z: 0});
});

test('gives the viewpoint in the space frame', () => {
  expect(readPoseMessage(createScene(), PLACED).viewpoint).toEqual({
    position: matchApproximately([0, 1, 2]),
    quaternion: matchApproximately([0, 0, 0, 1]),
  });
});

test.each([{hasOrigin: false}, {followedUserId: 'host'}])(
  'has no pointer or viewpoint with %j',
  overrides => {
    expect(
      readPoseMessage(createScene(), {...PLACED, ...overrides}),
    ).toMatchObject({pointer: null, viewpoint: null});
  },
);
