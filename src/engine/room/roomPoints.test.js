import {Ray, Vector3} from 'three';

import {WALL} from '../scene/__fixtures__/testScene';
import {createMarkedBox} from './markedBox';
import {findHeightAtRay, findRoomPoint} from './roomPoints';

// It meets WALL at z = -2.
const RAY = new Ray(new Vector3(0, 1, 0), new Vector3(0, 0, -1));
const createHit = (source, z) => ({source, point: [0, 1, z]});

test.each([
  ['a plane over noisy depth', [WALL], [createHit('depth', -1.95)], -2],
  ['a plane over a feature point', [WALL], [createHit('feature', -1)], -2],
  ['an object in front of a plane', [WALL], [createHit('depth', -1)], -1],
  [
    'depth over a feature point',
    [],
    [createHit('feature', -1), createHit('depth', -1.2)],
    -1.2,
  ],
  ['a lone feature point', [], [createHit('feature', -1)], -1],
])('findRoomPoint selects %s', (_, planes, hits, expectedZ) => {
  expect(findRoomPoint(RAY, {planes, hits})).toEqual([0, 1, expectedZ]);
});

test('findRoomPoint returns null without a surface', () => {
  expect(findRoomPoint(RAY, {planes: [], hits: []})).toBeNull();
});

test('findHeightAtRay measures from the base of the box', () => {
  const points = [
    [0, 0.25, -1],
    [1, 0.25, -1],
    [1, 0.25, -2],
  ];
  const box = createMarkedBox({points, heightMeters: 0});

  expect(findHeightAtRay(RAY, box, 10)).toBeCloseTo(0.75);
});
