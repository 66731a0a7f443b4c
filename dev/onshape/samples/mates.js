import {MathUtils} from 'three';
import {convertToMeters, createTransform} from './authoring.js';

// An instance path is written as "Input stage/Pinion" or "Bearing <2>", from the
// assembly that owns the feature. A name without a counter means "<1>".

/**
 * `connector` is the joint's frame in the assembly, with Z as its axis, and
 * `displacement` is the joint's current motion from its zero.
 */
function defineMate(mateType, name, paths, fields) {
  return {
    featureType: 'mate',
    mateType,
    name,
    paths,
    mateLimits: {},
    displacement: createTransform([0, 0, 0]),
    ...fields,
  };
}

/** The connector is the frame of the first instance. */
export function defineFastenedMate(path, basePath) {
  return defineMate('FASTENED', `${path} to ${basePath}`, [path, basePath]);
}

/** `paths` is the moving instance and its base; `angle` and `limits` are in degrees. */
export function defineRevoluteMate(name, paths, {connector, angle, limits}) {
  const [limitAxialZMin, limitAxialZMax] = (limits ?? []).map(
    MathUtils.degToRad,
  );
  return defineMate('REVOLUTE', name, paths, {
    connector,
    displacement: createTransform([0, 0, 0], [0, 0, angle ?? 0]),
    mateLimits: {limitAxialZMin, limitAxialZMax},
  });
}

/** `limits` is in millimetres from the current position. */
export function defineSliderMate(name, paths, {connector, limits}) {
  const [limitZMin, limitZMax] = limits.map(convertToMeters);
  return defineMate('SLIDER', name, paths, {
    connector,
    mateLimits: {limitZMin, limitZMax},
  });
}

/** Without `paths`, the group holds every instance of its assembly. */
export function defineMateGroup(name, paths) {
  return {featureType: 'mateGroup', name, paths};
}

/** The options of an assembly whose instances move as one body. */
export const RIGID_ASSEMBLY = {
  defineFeatures: () => [defineMateGroup('Group 1')],
};

/**
 * The second mate turns `ratio` times as far as the first; `ratio` is signed.
 * A mate of a subassembly is written as "Input stage/Input".
 */
export function defineGearRelation(name, matePaths, ratio) {
  return {featureType: 'mateRelation', name, matePaths, ratio};
}

/** Returns "`name` <1>" to "`name` <`count`>". */
export function listInstanceNames(name, count) {
  return Array.from({length: count}, (_, index) => `${name} <${index + 1}>`);
}
