import {MathUtils, PerspectiveCamera} from 'three';

export const TEST_PROJECTION = {
  left: -0.28,
  right: 0.3,
  top: 0.6,
  bottom: -0.62,
};

export function createTestPose(position, target) {
  const camera = new PerspectiveCamera();
  camera.position.set(...position);
  camera.lookAt(...target);
  return {position, quaternion: camera.quaternion.toArray()};
}

const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** A horizontal square. */
export function createTestFloor({center = [0, 0, 0], sizeMeters = 10} = {}) {
  const [x, y, z] = center;
  const outline = CORNER_SIGNS.map(([u, v]) => [
    x + (u * sizeMeters) / 2,
    y,
    z + (v * sizeMeters) / 2,
  ]);
  return {
    id: 'floor',
    orientation: 'horizontal',
    center,
    normal: [0, 1, 0],
    outline,
  };
}

/** A 4 m square around the world origin that faces +X. */
export function createTestWall() {
  const outline = CORNER_SIGNS.map(([u, v]) => [0, 2 * u, 2 * v]);
  return {
    id: 'wall',
    orientation: 'vertical',
    center: [0, 0, 0],
    normal: [1, 0, 0],
    outline,
  };
}

/** A square gray RGBA image. */
export function createTestPixels(sizePixels, getGray) {
  const pixels = new Uint8Array(sizePixels * sizePixels * 4);
  for (let index = 0; index < sizePixels * sizePixels; index++) {
    pixels.fill(
      getGray(index % sizePixels, Math.floor(index / sizePixels)),
      index * 4,
      index * 4 + 3,
    );
  }
  return pixels;
}

/** Blocks of 20 pixels, each with a pseudo-random gray. */
export function getMosaicGray(column, row) {
  return (
    255 *
    MathUtils.seededRandom(
      Math.floor(column / 20) + 1000 * Math.floor(row / 20),
    )
  );
}
