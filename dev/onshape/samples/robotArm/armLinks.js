import {
  defineAssembly,
  defineStudio,
  listCorners,
  placeAssembly,
  placePart,
} from '../authoring.js';
import {FINISHES} from '../finishes.js';
import {RIGID_ASSEMBLY} from '../mates.js';
import {buildCylinder} from '../shapes/basicShapes.js';
import {defineShape} from '../shapes/defineShape.js';
import {buildTurnedPart} from '../shapes/robotShapes.js';
import {LARGE_JOINT, MEDIUM_JOINT, SMALL_JOINT} from './jointModules.js';

// A link's origin is on the joint that drives it, and Z points into the link.

export const PEDESTAL_HEIGHT = 86;
export const PEDESTAL_BOLT_POSITIONS = listCorners(58, 58);
export const FOREARM_LENGTH = 340;

function defineTube(name, diameter, length, y) {
  const dimensions = {origin: [0, y, 0], diameter, bore: diameter - 8, length};
  return {
    name,
    ...FINISHES.aluminum,
    shape: defineShape(buildCylinder, dimensions),
  };
}

const armParts = defineStudio('Arm parts', ({upperArmLength}) => [
  {
    name: 'Pedestal',
    partNumber: 'RA-100',
    ...FINISHES.blackOxide,
    shape: defineShape(buildTurnedPart, {
      profile: [
        [30, 0],
        [98, 0],
        [98, 14, 3],
        [60, 14, 10],
        [58, PEDESTAL_HEIGHT, 2],
        [30, PEDESTAL_HEIGHT],
      ],
      holes: PEDESTAL_BOLT_POSITIONS.map(xy => [...xy, 10.5]),
    }),
  },
  defineTube('Upper arm tube', 98, upperArmLength - 2 * LARGE_JOINT.reach, 170),
  defineTube(
    'Forearm tube',
    66,
    FOREARM_LENGTH - MEDIUM_JOINT.reach - SMALL_JOINT.reach,
    -150,
  ),
]);

/** A tube along X between two joint modules whose outputs both face -Z. */
function placeBoom(tubeName, [firstJoint, secondJoint], length) {
  const {drop, reach} = firstJoint;
  return [
    placeAssembly(firstJoint.name, [0, 0, drop]),
    placePart('Arm parts', tubeName, [reach, 0, drop], [0, 90, 0]),
    placeAssembly(secondJoint.name, [length, 0, drop], [0, 0, 180]),
  ];
}

export const LINK_ELEMENTS = [
  defineAssembly(
    'Upper arm',
    ({upperArmLength}) =>
      placeBoom('Upper arm tube', [LARGE_JOINT, LARGE_JOINT], upperArmLength),
    RIGID_ASSEMBLY,
  ),
  defineAssembly(
    'Forearm',
    () =>
      placeBoom('Forearm tube', [MEDIUM_JOINT, SMALL_JOINT], FOREARM_LENGTH),
    RIGID_ASSEMBLY,
  ),
  armParts,
];
