import {createElementRef} from './testStore';

/** A layout entry as version 1 wrote it. Never edit it: add a migration. */
export const VERSION_1_ENTRY = {
  elementRef: createElementRef('Gear'),
  scale: 0.25,
  explode: 0.5,
  offset: {x: 4, y: 0, z: 0},
  rotationY: 90,
  upAxis: '+z',
  surfaceNormal: {x: 0, y: 1, z: 0},
  pivotPoint: {x: 0, y: 0, z: 0},
  partTransforms: {},
  hiddenPartIds: ['lid'],
  cadHiddenPartIds: [],
};
