import {
  defineAssembly,
  defineBlob,
  defineStudio,
  listCorners,
  mapImage,
  placeAssembly,
  placePart,
} from './authoring.js';
import {FINISHES} from './finishes.js';
import {hardwareLibrary, placeHardware} from './hardwareLibrary.js';
import {warningLabel} from './images.js';
import {buildBlock, buildChannel, buildCylinder} from './shapes/basicShapes.js';
import {COARSE_MESH, defineShape} from './shapes/defineShape.js';
import {buildHexNut} from './shapes/hardwareShapes.js';

const SECTION_LENGTH = 1500;
const ROLLER_PITCH = 100;
const ROLLERS_PER_SECTION = SECTION_LENGTH / ROLLER_PITCH;
const AXLE_HEIGHT = 810;
const RAIL_Y = 360;
const LEG_Y = RAIL_Y + 20;

// The rings on each end of an axle; `offsets` run from the roller's middle.
const AXLE_RINGS = [
  {name: 'End cap', diameter: 72, bore: 32, length: 12, offsets: [332]},
  {name: 'Roller bearing', diameter: 32, length: 10, offsets: [333]},
  {name: 'Seal', diameter: 32, length: 2, offsets: [343]},
  {name: 'Circlip', diameter: 18, length: 1, offsets: [345]},
  {name: 'Spacer', diameter: 18, length: 12, offsets: [346]},
  {name: 'Washer M12', diameter: 24, length: 2, offsets: [358, 365]},
  {name: 'Spring washer M12', diameter: 21, length: 2, offsets: [367]},
];

function definePart(name, finish, buildSolid, dimensions) {
  const shape = defineShape(buildSolid, dimensions, COARSE_MESH);
  return {name, ...finish, shape};
}

const rollerParts = defineStudio('Roller parts', () => [
  {
    name: 'Roller tube',
    partNumber: 'RC-210',
    ...FINISHES.brightAluminum,
    shape: defineShape(buildCylinder, {diameter: 80, bore: 72, length: 684}),
  },
  definePart('Axle', FINISHES.steel, buildCylinder, {
    origin: [80, 0, 0],
    diameter: 12,
    length: 784,
  }),
  ...AXLE_RINGS.map(({name, diameter, bore = 12, length}, index) =>
    definePart(name, FINISHES.steel, buildCylinder, {
      origin: [60 * index - 180, -120, 0],
      diameter,
      bore,
      length,
    }),
  ),
  definePart('Nut M12', FINISHES.steel, buildHexNut, {
    origin: [240, -120, 0],
    widthAcrossFlats: 18,
    height: 9,
    bore: 12,
  }),
]);

const frameParts = defineStudio('Frame parts', ({railHeight}) => [
  definePart('Side rail', FINISHES.yellowPaint, buildChannel, {
    origin: [0, 460, railHeight / 2],
    length: SECTION_LENGTH,
    height: railHeight,
    flange: 45,
    wall: 5,
  }),
  definePart('Leg', FINISHES.steel, buildBlock, {
    origin: [-300, 0, 0],
    size: [60, 40, AXLE_HEIGHT + 17 - railHeight],
  }),
  definePart('Cross member', FINISHES.steel, buildBlock, {
    size: [40, 2 * LEG_Y - 40, 40],
  }),
  definePart('Foot plate', FINISHES.blackOxide, buildBlock, {
    origin: [300, 0, 0],
    size: [140, 100, 8],
    holes: listCorners(52, 32).map(xy => [...xy, 11]),
  }),
]);

const drive = defineStudio('Drive', () => [
  {
    name: 'Drive motor',
    partNumber: 'RC-300',
    ...FINISHES.blueAnodized,
    shape: defineShape(buildCylinder, {
      diameter: 160,
      length: 260,
      chamfer: 12,
    }),
    decals: [
      mapImage(warningLabel, {
        origin: [0, 0, 100],
        size: [110, 110],
        xAxis: [0, -1, 0],
        radius: 80,
      }),
    ],
  },
]);

const roller = defineAssembly('Roller', () => [
  placePart('Roller parts', 'Roller tube', [0, 342, 0], [90, 0, 0]),
  placePart('Roller parts', 'Axle', [0, 392, 0], [90, 0, 0]),
  ...[...AXLE_RINGS, {name: 'Nut M12', offsets: [369, 378]}].flatMap(
    ({name, offsets}) =>
      offsets.flatMap(offset => [
        placePart('Roller parts', name, [0, -offset, 0], [90, 0, 0]),
        placePart('Roller parts', name, [0, offset, 0], [-90, 0, 0]),
      ]),
  ),
]);

const stand = defineAssembly('Stand', () => [
  placePart('Frame parts', 'Cross member', [0, 0, 240]),
  ...[-LEG_Y, LEG_Y].flatMap(legY => [
    placePart('Frame parts', 'Leg', [0, legY, 8]),
    placePart('Frame parts', 'Foot plate', [0, legY, 0]),
    ...listCorners(52, 32).flatMap(([x, y]) => [
      placePart('Roller parts', 'Washer M12', [x, legY + y, 8]),
      placeHardware('Hex bolt M10', [x, legY + y, 10]),
    ]),
  ]),
]);

/** Returns the X of `count` items that are `pitch` apart and centred on 0. */
function listRowPositions(count, pitch) {
  return Array.from(
    {length: count},
    (_, index) => (index - (count - 1) / 2) * pitch,
  );
}

// 375 parts: 15 rollers of 22, 2 stands of 21, 2 rails and a motor.
const section = defineAssembly('Section', ({railHeight}) => {
  const railZ = AXLE_HEIGHT + 25 - railHeight / 2;
  return [
    placePart('Frame parts', 'Side rail', [0, -RAIL_Y, railZ], [0, 0, 180]),
    placePart('Frame parts', 'Side rail', [0, RAIL_Y, railZ]),
    placePart('Drive', 'Drive motor', [0, -275, 500]),
    placeAssembly('Stand', [-660, 0, 0]),
    placeAssembly('Stand', [660, 0, 0]),
    ...listRowPositions(ROLLERS_PER_SECTION, ROLLER_PITCH).map(x =>
      placeAssembly('Roller', [x, 0, AXLE_HEIGHT]),
    ),
  ];
});

const mainAssembly = defineAssembly('Roller conveyor', ({sectionCount}) =>
  listRowPositions(sectionCount, SECTION_LENGTH).map(x =>
    placeAssembly('Section', [x, 0, 0]),
  ),
);

export const conveyor = {
  name: 'Roller conveyor',
  ageMinutes: 28 * 24 * 60,
  libraries: [hardwareLibrary],
  parameters: {
    sectionCount: {label: 'Sections of 375 parts', value: 4, min: 1, max: 400},
    railHeight: {label: 'Rail height (mm)', value: 140, min: 60, max: 300},
  },
  elements: [
    mainAssembly,
    section,
    roller,
    stand,
    rollerParts,
    frameParts,
    drive,
    defineBlob(warningLabel),
  ],
};
