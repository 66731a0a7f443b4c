import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  MathUtils,
  RepeatWrapping,
  SRGBColorSpace,
} from 'three';

const {lerp, smoothstep} = MathUtils;

const WOODS = {
  floorboards: {
    palette: {lightColor: [196, 176, 150], darkColor: [112, 92, 72]},
    pattern: {boardMeters: [1.6, 0.175], seamDarkness: 0.4, seed: 3},
  },
  plywood: {
    palette: {lightColor: [240, 218, 180], darkColor: [176, 136, 90]},
    pattern: {boardMeters: [100, 100], seamDarkness: 0, seed: 11},
  },
  oak: {
    palette: {lightColor: [218, 172, 116], darkColor: [140, 92, 50]},
    pattern: {boardMeters: [100, 0.15], seamDarkness: 0.06, seed: 7},
  },
};

/** A deterministic value in [0, 1), so the room is the same on every start. */
function hashCell(column, row) {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function sampleNoise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothstep(x - column, 0, 1);
  return lerp(
    lerp(hashCell(column, row), hashCell(column + 1, row), weightX),
    lerp(hashCell(column, row + 1), hashCell(column + 1, row + 1), weightX),
    smoothstep(y - row, 0, 1),
  );
}

/** `writePixel(data, offset, u, v)` fills one RGBA pixel. */
function createTexture(width, height, writePixel) {
  const data = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = (row * width + column) * 4;
      writePixel(data, offset, column / (width - 1), row / (height - 1));
    }
  }
  return Object.assign(new DataTexture(data, width, height), {
    colorSpace: SRGBColorSpace,
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    generateMipmaps: true,
    needsUpdate: true,
  });
}

/** 1 at the centre of a knot and 0 away from it. Two cells in five have one. */
function sampleKnot(x, y) {
  const [cellX, cellY] = [x / 0.3, y / 0.11];
  if (hashCell(Math.floor(cellX), Math.floor(cellY)) > 0.4) {
    return 0;
  }
  const squaredDistance = ((cellX % 1) - 0.5) ** 2 + ((cellY % 1) - 0.5) ** 2;
  return Math.max(0, 1 - 2 * Math.sqrt(squaredDistance)) ** 3;
}

/** Darkness in [0, 1] of wood whose grain runs along x. Inputs are in metres. */
function sampleGrain(x, y) {
  const knot = sampleKnot(x, y);
  const figure = sampleNoise(x * 2.2, y * 11);
  const ringPhase = (y * 42 + figure * 4.5 + knot * 3) % 1;
  const ring = ringPhase ** 2 * smoothstep(1 - ringPhase, 0, 0.15);
  const fiber = sampleNoise(x * 22, y * 420);
  const mottle = sampleNoise(x * 16, y * 34);
  return lerp(
    0.34 * ring + 0.26 * fiber + 0.22 * mottle + 0.18 * figure,
    1,
    smoothstep(knot, 0.3, 0.8),
  );
}

/** Staggered boards of one of `WOODS` that cover a rectangle of `sizeMeters`. */
export function createWoodTexture(woodName, sizeMeters) {
  const {lightColor, darkColor} = WOODS[woodName].palette;
  const {boardMeters, seamDarkness, seed} = WOODS[woodName].pattern;
  const texture = createTexture(384, 768, (data, offset, u, v) => {
    const x = u * sizeMeters[0];
    const y = v * sizeMeters[1];
    const rowPosition = y / boardMeters[1];
    const row = Math.floor(rowPosition);
    const columnPosition = x / boardMeters[0] + hashCell(row, seed);
    const boardHash = hashCell(Math.floor(columnPosition) + seed, row);
    const isSeam = rowPosition % 1 < 0.03 || columnPosition % 1 < 0.006;
    const darkness =
      0.82 * sampleGrain(x + boardHash * 40, y + boardHash * 17) +
      0.18 * boardHash +
      (isSeam ? seamDarkness : 0);
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] = lerp(
        lightColor[channel],
        darkColor[channel],
        darkness,
      );
    }
    data[offset + 3] = 255;
  });
  return Object.assign(texture, {
    anisotropy: 4,
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
  });
}

/** A black rectangle of `sizeMeters` that fades out over its outer `blurMeters`. */
export function createShadowTexture(sizeMeters, blurMeters) {
  const getOverhang = (coordinate, extent) =>
    Math.max(0, (Math.abs(coordinate - 0.5) - 0.5) * extent + blurMeters);
  return createTexture(64, 64, (data, offset, u, v) => {
    const distance = Math.hypot(
      getOverhang(u, sizeMeters[0]),
      getOverhang(v, sizeMeters[1]),
    );
    data[offset + 3] = 255 * (1 - smoothstep(distance, 0, blurMeters));
  });
}
