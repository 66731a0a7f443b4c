import {MathUtils} from 'three';
import {
  createTransform,
  defineAssembly,
  defineStudio,
  placeAssembly,
  placePart,
} from '../authoring.js';
import {FINISHES} from '../finishes.js';
import {
  defineFastenedMate,
  defineGearRelation,
  defineMateGroup,
  defineRevoluteMate,
  RIGID_ASSEMBLY,
} from '../mates.js';
import {buildBlock, buildCylinder} from '../shapes/basicShapes.js';
import {defineShape} from '../shapes/defineShape.js';
import {
  buildLinkPlate,
  buildProfilePlate,
  buildTurnedPart,
} from '../shapes/robotShapes.js';

// The tool axis is Z. Each finger is the coupler of a parallelogram in the XZ
// plane, so the pads stay parallel.
const LINK_LENGTH = 56;
const LINK_ANGLE = 30;
const LINK_LIMITS = [-3, 45];
const PIN_BORE = 5.2;
const INNER_PIVOT = [14, 84];
const OUTER_PIVOT = [34, 72];
const SIDES = [
  {name: 'Left', driveName: 'Grip', sign: 1, heading: 0},
  {name: 'Right', driveName: 'Right grip', sign: -1, heading: 180},
];

const gripperParts = defineStudio('Gripper parts', () => [
  {
    name: 'Tool flange',
    ...FINISHES.steel,
    shape: defineShape(buildCylinder, {
      diameter: 66,
      length: 12,
      bore: 20,
      chamfer: 1,
    }),
  },
  {
    name: 'Gripper body',
    partNumber: 'RA-500',
    ...FINISHES.blackPlastic,
    shape: defineShape(buildTurnedPart, {
      profile: [
        [0, 12],
        [33, 12],
        [38, 22, 8],
        [38, 56, 4],
        [0, 56],
      ],
    }),
  },
  {
    name: 'Palm',
    ...FINISHES.blackPlastic,
    shape: defineShape(buildProfilePlate, {
      outline: [
        [-32, 56],
        [32, 56],
        [45, 75, 7],
        [19, 92, 7],
        [-19, 92, 7],
        [-45, 75, 7],
      ],
      thickness: 16,
      holes: SIDES.flatMap(({sign}) =>
        [INNER_PIVOT, OUTER_PIVOT].map(([x, z]) => [sign * x, z, PIN_BORE]),
      ),
    }),
  },
  {
    name: 'Finger',
    partNumber: 'RA-510',
    ...FINISHES.blackPlastic,
    shape: defineShape(buildProfilePlate, {
      origin: [80, 0, 20],
      outline: [
        [-7, 54],
        [-7, -5, 5],
        [22, -22, 5],
        [30, -9, 5],
        [7, 18, 12],
        [1, 54, 3],
      ],
      thickness: 16,
      holes: [
        [0, 0, PIN_BORE],
        [20, -12, PIN_BORE],
      ],
    }),
  },
  {
    name: 'Finger pad',
    ...FINISHES.orangePlastic,
    shape: defineShape(buildBlock, {
      origin: [60, 0, 0],
      size: [3, 20, 36],
      cornerRadius: 1,
    }),
  },
  {
    name: 'Link plate',
    ...FINISHES.brightAluminum,
    shape: defineShape(buildLinkPlate, {
      origin: [-60, 0, 6],
      length: LINK_LENGTH,
      width: 12,
      thickness: 4,
      bore: PIN_BORE,
    }),
  },
  {
    name: 'Pivot pin',
    ...FINISHES.blackOxide,
    shape: defineShape(buildCylinder, {
      origin: [-80, 0, 0],
      diameter: 5,
      length: 28,
      chamfer: 0.5,
    }),
  },
]);

const link = defineAssembly(
  'Link',
  () => [
    ...[-10.5, 10.5].map(y =>
      placePart('Gripper parts', 'Link plate', [0, y, 0]),
    ),
    ...[0, LINK_LENGTH].map(z =>
      placePart('Gripper parts', 'Pivot pin', [0, 14, z], [90, 0, 0]),
    ),
  ],
  RIGID_ASSEMBLY,
);

function getLinkTip([x, z]) {
  const angle = MathUtils.degToRad(LINK_ANGLE);
  return [x + LINK_LENGTH * Math.sin(angle), z + LINK_LENGTH * Math.cos(angle)];
}

function placeSide({sign, heading}) {
  const [tipX, tipZ] = getLinkTip(INNER_PIVOT);
  return [
    ...[INNER_PIVOT, OUTER_PIVOT].map(([x, z]) =>
      placeAssembly('Link', [sign * x, 0, z], [0, LINK_ANGLE, heading]),
    ),
    placePart(
      'Gripper parts',
      'Finger',
      [sign * tipX, 0, tipZ],
      [0, 0, heading],
    ),
    placePart('Gripper parts', 'Finger pad', [
      sign * (tipX - 8.5),
      0,
      tipZ + 18,
    ]),
  ];
}

function defineSideMates({name, driveName, sign, heading}, sideIndex) {
  const innerLink = `Link <${2 * sideIndex + 1}>/Link plate`;
  const outerLink = `Link <${2 * sideIndex + 2}>/Link plate`;
  const finger = `Finger <${sideIndex + 1}>`;
  const definePivot = (mateName, paths, [x, z], options) =>
    defineRevoluteMate(mateName, paths, {
      connector: createTransform([sign * x, 0, z], [-90, 0, heading]),
      ...options,
    });
  return [
    definePivot(driveName, [outerLink, 'Palm'], OUTER_PIVOT, {
      angle: LINK_ANGLE,
      limits: LINK_LIMITS,
    }),
    definePivot(`${name} inner link`, [innerLink, 'Palm'], INNER_PIVOT),
    definePivot(
      `${name} outer knuckle`,
      [finger, outerLink],
      getLinkTip(OUTER_PIVOT),
    ),
    definePivot(
      `${name} inner knuckle`,
      [finger, innerLink],
      getLinkTip(INNER_PIVOT),
    ),
    defineFastenedMate(`Finger pad <${sideIndex + 1}>`, finger),
  ];
}

const defineGripperMates = () => [
  defineMateGroup('Body', ['Tool flange', 'Gripper body', 'Palm']),
  ...SIDES.flatMap(defineSideMates),
  defineGearRelation(
    'Finger coupling',
    SIDES.map(side => side.driveName),
    1,
  ),
];

const gripper = defineAssembly(
  'Gripper',
  () => [
    placePart('Gripper parts', 'Tool flange', [0, 0, 0]),
    placePart('Gripper parts', 'Gripper body', [0, 0, 0]),
    placePart('Gripper parts', 'Palm', [0, 0, 0]),
    ...SIDES.flatMap(placeSide),
  ],
  {defineFeatures: defineGripperMates},
);

export const GRIPPER_ELEMENTS = [gripper, link, gripperParts];
