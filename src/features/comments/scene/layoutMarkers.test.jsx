import {Object3D, Plane, Quaternion, Sphere, Vector3} from 'three';

import {layoutMarkers} from './layoutMarkers';

/** A scene whose world x and -y are viewport points, with a model at (200, 300). */
function createScene(modelRadius, sectionPlane) {
  return {
    getBatchedModel: () => Object.assign(new Object3D(), {sectionPlane}),
    getCamera: () => ({quaternion: new Quaternion()}),
    getModelIds: () => ['model'],
    getModelSphere: () => new Sphere(new Vector3(200, -300, 0), modelRadius),
    getPartWorldPoint: ({partPoint}) =>
      partPoint && new Vector3(partPoint[0], -partPoint[1], 0),
    getUncoveredArea: () => ({left: 0, top: 0, right: 400, bottom: 600}),
    projectPoint: ({x, y}) => ({x, y: -y, isVisible: true}),
  };
}

const createThreads = (...partPoints) =>
  partPoints.map((partPoint, id) => ({id, partPoint}));

function layoutThreads(
  threads,
  {modelRadius = 150, sectionPlane = null, ...options} = {},
) {
  return layoutMarkers(
    createScene(modelRadius, sectionPlane),
    [{modelId: 'model', threads}],
    {
      controlBounds: [],
      previousMarkers: [],
      ...options,
    },
  );
}

const listThreadIds = markers =>
  markers.map(({threads}) => threads.map(({id}) => id));

test('clusters only threads that are close on screen', () => {
  const threads = createThreads([100, 300], [300, 300], [110, 310]);
  expect(listThreadIds(layoutThreads(threads))).toEqual([[0, 2], [1]]);
});

test('keeps a cluster whose threads move just beyond the joining distance', () => {
  const threads = createThreads([100, 300], [130, 300]);
  const previousMarkers = layoutThreads(threads);
  threads[1].partPoint = [136, 300];

  expect(layoutThreads(threads)).toHaveLength(2);
  expect(layoutThreads(threads, {previousMarkers})).toHaveLength(1);
});

test('has no marker for a hidden or missing part', () => {
  expect(layoutThreads(createThreads(null))).toEqual([]);
});

test('has no marker for a point that a section cuts away', () => {
  const threads = createThreads([100, 300], [200, 300], [300, 300]);
  const sectionPlane = new Plane(new Vector3(1, 0, 0), -200);
  expect(listThreadIds(layoutThreads(threads, {sectionPlane}))).toEqual([
    [1],
    [2],
  ]);
});

test.each([4, 40, 80])(
  'keeps the marker off a model of radius %d',
  modelRadius => {
    const [{left, right, bottom}] = layoutThreads(createThreads([200, 300]), {
      modelRadius,
    });
    expect(Math.max(300 - bottom, 200 - right, left - 200)).toBeGreaterThan(
      Math.max(modelRadius, 22),
    );
  },
);

test('keeps the marker off a control', () => {
  const controlBounds = [{left: 0, top: 0, right: 400, bottom: 290}];
  const [{top}] = layoutThreads(createThreads([200, 300]), {controlBounds});
  expect(top).toBeGreaterThan(290);
});
