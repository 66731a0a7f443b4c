import {once, range, sumBy} from 'es-toolkit';
import {Vector3} from 'three';
import {hashSources} from '../hashSources.js';
import {deriveId} from '../ids.js';
import {buildDrilledPlate} from './buildDrilledPlate.js';
import {revolveProfile} from './revolveProfile.js';

const SOURCE_HASH = hashSources(import.meta.url);
const MAX_HOLE_COUNT = 64;
const MAX_RIB_COUNT = 8;

function buildPlate(size, complexity) {
  const holeCount = MAX_HOLE_COUNT ** complexity;
  const cellSize = Math.sqrt((size[0] * size[1]) / holeCount);
  const [columnCount, rowCount] = size.map(length =>
    Math.max(1, Math.round(length / cellSize)),
  );
  return buildDrilledPlate({size, columnCount, rowCount});
}

/** Revolves a profile whose radius and z run from 0 to 1, scaled to fill `size`. */
function revolveUnitProfile([width, depth, height], points) {
  return revolveProfile(
    points.map(([radius, z, isFilletEnd]) => [
      (radius * Math.min(width, depth)) / 2,
      (z - 0.5) * height,
      isFilletEnd,
    ]),
  );
}

function buildScrew(size, complexity) {
  return revolveUnitProfile(size, [
    [0, 0],
    [0.45, 0],
    [0.55, 0.04],
    [0.55, 0.72],
    [1, 0.72],
    [1, 0.92],
    [0.8, 1, complexity > 0.25],
    [0, 1],
  ]);
}

function buildPulley(size, complexity) {
  const ribCount = Math.round(MAX_RIB_COUNT ** complexity) - 1;
  const pitch = 1 / (2 * ribCount + 1);
  const ribPoints = range(ribCount).flatMap(index => {
    const z = (2 * index + 1) * pitch;
    return [
      [0.85, z],
      [0.95, z],
      [1, z + 0.3 * pitch, true],
      [1, z + 0.7 * pitch],
      [0.95, z + pitch, true],
      [0.85, z + pitch],
    ];
  });
  return revolveUnitProfile(size, [
    [0.3, 0],
    [0.85, 0],
    ...ribPoints,
    [0.85, 1],
    [0.3, 1],
    [0.3, 0],
  ]);
}

const BUILDERS_BY_KIND = {
  plate: buildPlate,
  pulley: buildPulley,
  screw: buildScrew,
};

/** Cycles the coordinates so that Z becomes `axis`, then adds `offset`. */
function transformVectors(coordinates, axis, offset = [0, 0, 0]) {
  const result = new Float32Array(coordinates.length);
  for (let index = 0; index < coordinates.length; index++) {
    const targetAxis = (index + axis + 1) % 3;
    result[index - (index % 3) + targetAxis] =
      coordinates[index] + offset[targetAxis];
  }
  return result;
}

function computeSignedVolume({positions, indices}) {
  const [first, second, third] = [new Vector3(), new Vector3(), new Vector3()];
  let volume = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    first.fromArray(positions, 3 * indices[offset]);
    second.fromArray(positions, 3 * indices[offset + 1]);
    third.fromArray(positions, 3 * indices[offset + 2]);
    volume += first.dot(second.cross(third)) / 6;
  }
  return volume;
}

function buildMesh({kind, axis, centerMeters, sizeMeters, complexity}) {
  const localSize = range(3).map(index => sizeMeters[(index + axis + 1) % 3]);
  const faces = BUILDERS_BY_KIND[kind](localSize, complexity).map(face => ({
    positions: transformVectors(face.positions, axis, centerMeters),
    normals: transformVectors(face.normals, axis),
    indices: new Uint32Array(face.indices),
  }));
  return {faces, volumeCubicMeters: sumBy(faces, computeSignedVolume)};
}

/**
 * Returns the shape of a closed solid within the box `centerMeters` and
 * `sizeMeters`. `kind` is 'plate', 'pulley' or 'screw', `axis` (0 to 2) is that
 * of its holes or revolution, and `complexity` (0 to 1) sets its face count.
 */
export function generateSolid(dimensions) {
  return {
    key: deriveId(SOURCE_HASH, dimensions),
    loadMesh: once(async () => buildMesh(dimensions)),
  };
}
