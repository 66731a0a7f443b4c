import {
  createTransform,
  defineAssembly,
  defineStudio,
  fixInstance,
  listCorners,
  placeAssembly,
  placePart,
} from './authoring.js';
import {FINISHES} from './finishes.js';
import {
  defineFastenedMate,
  defineMateGroup,
  defineSliderMate,
  listInstanceNames,
} from './mates.js';
import {
  buildBlock,
  buildCabinet,
  buildCylinder,
  buildDrawer,
  buildHandle,
  buildHousing,
} from './shapes/basicShapes.js';
import {COARSE_MESH, defineShape} from './shapes/defineShape.js';

const LEG_Y = 320;
const LEG_WIDTH = 60;
const PEG_HOLE_COLUMN_COUNT = 15;
const DRAWERS = [
  {name: 'Bottom drawer', z: 12},
  {name: 'Middle drawer', z: 188},
  {name: 'Top drawer', z: 364},
];
const DRAWER_TRAVEL = 450;

function getLegX(length) {
  return length / 2 - 100;
}

function defineBlock(name, finish, size, options) {
  const shape = defineShape(buildBlock, {size, ...options}, COARSE_MESH);
  return {name, ...finish, shape};
}

function listPegHoles(panelLength) {
  const pitch = panelLength / (PEG_HOLE_COLUMN_COUNT + 1);
  return [-100, 0, 100].flatMap(y =>
    Array.from({length: PEG_HOLE_COLUMN_COUNT}, (_, index) => [
      (index + 1) * pitch - panelLength / 2,
      y,
      14,
    ]),
  );
}

const worktop = defineStudio('Worktop', ({length}) => [
  {
    name: 'Worktop',
    partNumber: 'WK-100',
    ...FINISHES.beech,
    shape: defineShape(buildHousing, {
      size: [length, 750, 40],
      cornerRadius: 20,
      edgeRadius: 4,
    }),
  },
]);

const frameParts = defineStudio('Frame parts', ({length}) => {
  const span = 2 * getLegX(length) - LEG_WIDTH;
  const depth = 2 * LEG_Y - LEG_WIDTH;
  return [
    defineBlock('Leg', FINISHES.steel, [LEG_WIDTH, LEG_WIDTH, 840], {
      origin: [-span / 2, 420, 0],
      cornerRadius: 6,
    }),
    defineBlock('Long rail', FINISHES.steel, [span, 30, 60], {
      origin: [0, -420, 0],
    }),
    defineBlock('Short rail', FINISHES.steel, [30, depth, 60], {
      origin: [span / 2 + 80, 0, 0],
    }),
    defineBlock('Shelf', FINISHES.aluminum, [span, 2 * LEG_Y + 30, 20]),
    defineBlock('Upright', FINISHES.steel, [50, 40, 600], {
      origin: [span / 2, 420, 0],
      cornerRadius: 6,
    }),
    {
      name: 'Levelling foot',
      ...FINISHES.blackPlastic,
      shape: defineShape(buildCylinder, {
        origin: [0, 420, 0],
        diameter: 76,
        length: 20,
        chamfer: 4,
      }),
    },
  ];
});

const toolPanel = defineStudio('Tool panel', ({length}) => {
  const panelLength = 2 * getLegX(length) - 50;
  return [
    defineBlock('Tool panel', FINISHES.whitePaint, [panelLength, 380, 12], {
      holes: listPegHoles(panelLength),
    }),
  ];
});

const drawerParts = defineStudio('Drawer parts', () => [
  {
    name: 'Cabinet',
    ...FINISHES.steel,
    shape: defineShape(buildCabinet, {
      size: [560, 560, 540],
      baySize: [520, 548, 152],
      bayHeights: DRAWERS.map(({z}) => z + 6),
    }),
  },
  {
    name: 'Drawer front',
    ...FINISHES.orangePaint,
    shape: defineShape(buildDrawer, {
      origin: [0, -900, 0],
      frontSize: [536, 24, 164],
      boxSize: [512, 536, 132],
      boxZ: 10,
      wall: 8,
    }),
  },
  {
    name: 'Drawer handle',
    ...FINISHES.blackPlastic,
    shape: defineShape(buildHandle, {
      origin: [0, -1000, 0],
      span: 220,
      height: 36,
      thickness: 12,
    }),
  },
]);

const defineFrameMates = () => [
  defineMateGroup('Weldment', [
    'Shelf',
    ...['Leg', 'Levelling foot', 'Long rail', 'Short rail'].flatMap(name =>
      listInstanceNames(name, 4),
    ),
  ]),
];

const defineDrawerMates = () =>
  DRAWERS.flatMap(({name, z}, index) => {
    const front = `Drawer front <${index + 1}>`;
    return [
      defineSliderMate(name, [front, 'Cabinet'], {
        connector: createTransform([0, -280, z], [90, 0, 0]),
        limits: [0, DRAWER_TRAVEL],
      }),
      defineFastenedMate(`Drawer handle <${index + 1}>`, front),
    ];
  });

const defineMainMates = () => [
  defineFastenedMate('Frame/Leg', 'Worktop'),
  defineFastenedMate('Drawer unit/Cabinet', 'Frame/Shelf'),
  defineFastenedMate('Upright <1>', 'Worktop'),
  defineFastenedMate('Upright <2>', 'Worktop'),
  defineFastenedMate('Tool panel', 'Upright <1>'),
];

const frame = defineAssembly(
  'Frame',
  ({length}) => {
    const legX = getLegX(length);
    return [
      ...listCorners(legX, LEG_Y).flatMap(xy => [
        placePart('Frame parts', 'Leg', [...xy, 20]),
        placePart('Frame parts', 'Levelling foot', [...xy, 0]),
      ]),
      ...[170, 800].flatMap(z =>
        [-1, 1].flatMap(side => [
          placePart('Frame parts', 'Long rail', [0, side * LEG_Y, z]),
          placePart('Frame parts', 'Short rail', [side * legX, 0, z]),
        ]),
      ),
      placePart('Frame parts', 'Shelf', [0, 0, 230]),
    ];
  },
  {defineFeatures: defineFrameMates},
);

const drawerUnit = defineAssembly(
  'Drawer unit',
  () => [
    placePart('Drawer parts', 'Cabinet', [0, 0, 0]),
    ...DRAWERS.flatMap(({z}) => [
      placePart('Drawer parts', 'Drawer front', [0, -292, z]),
      placePart(
        'Drawer parts',
        'Drawer handle',
        [0, -304, z + 110],
        [90, 0, 0],
      ),
    ]),
  ],
  {defineFeatures: defineDrawerMates},
);

const mainAssembly = defineAssembly(
  'Workbench',
  ({length}) => {
    const legX = getLegX(length);
    return [
      fixInstance(placePart('Worktop', 'Worktop', [0, 0, 860])),
      placeAssembly('Frame', [0, 0, 0]),
      placeAssembly('Drawer unit', [legX - 330, -30, 250]),
      placePart('Frame parts', 'Upright', [-legX, 345, 900]),
      placePart('Frame parts', 'Upright', [legX, 345, 900]),
      placePart('Tool panel', 'Tool panel', [0, 351, 1295], [90, 0, 0]),
    ];
  },
  {defineFeatures: defineMainMates},
);

export const workbench = {
  name: 'Workbench',
  ageMinutes: 24 * 60,
  parameters: {
    length: {label: 'Length (mm)', value: 2000, min: 1000, max: 6000},
  },
  elements: [
    mainAssembly,
    frame,
    drawerUnit,
    worktop,
    frameParts,
    toolPanel,
    drawerParts,
  ],
};
