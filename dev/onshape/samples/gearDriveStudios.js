import {defineStudio, listCorners, mapImage} from './authoring.js';
import {FINISHES} from './finishes.js';
import {controllerLabel, deletedImage, motorNameplate} from './images.js';
import {
  buildBlock,
  buildCylinder,
  buildHandle,
  buildHousing,
} from './shapes/basicShapes.js';
import {defineShape} from './shapes/defineShape.js';
import {
  buildBasePlate,
  buildGear,
  buildLug,
  buildStepperMotor,
} from './shapes/machineShapes.js';

export const BOLT_POSITIONS = listCorners(112, 72);

const brackets = defineStudio('Brackets', ({bracketThickness}) =>
  Object.entries({L: -28, R: 28}).map(([side, y]) => ({
    name: `Bracket ${side}`,
    partNumber: `GD-110-${side}`,
    ...FINISHES.blueAnodized,
    shape: defineShape(buildLug, {
      origin: [0, y, 0],
      width: 104,
      thickness: bracketThickness,
      boreHeight: 76,
      bore: 26,
      lighteningHole: 24,
    }),
  })),
);

const motorMount = defineStudio('Motor mount', () => [
  {
    name: 'Motor mount',
    partNumber: 'GD-120',
    ...FINISHES.aluminum,
    shape: defineShape(buildBlock, {
      size: [68, 68, 6],
      cornerRadius: 7,
      holes: [[0, 0, 20], ...listCorners(23.5, 23.5).map(xy => [...xy, 5])],
    }),
  },
  {
    name: 'Riser',
    partNumber: 'GD-121',
    ...FINISHES.blueAnodized,
    shape: defineShape(buildBlock, {
      origin: [66, 0, 0],
      size: [42, 66, 23.5],
      cornerRadius: 3,
    }),
  },
]);

const base = defineStudio('Base', ({baseLength}) => [
  {
    name: 'Base plate',
    partNumber: 'GD-100',
    ...FINISHES.aluminum,
    shape: defineShape(buildBasePlate, {
      size: [baseLength, 180, 8],
      startX: -130,
      holes: BOLT_POSITIONS.map(xy => [...xy, 10.5]),
    }),
  },
  {
    name: 'Controller',
    partNumber: 'GD-300',
    ...FINISHES.orangePlastic,
    shape: defineShape(buildHousing, {
      origin: [98, 0, 8],
      size: [44, 64, 36],
      cornerRadius: 5,
      edgeRadius: 2,
    }),
    decals: [mapImage(controllerLabel, {origin: [98, 0, 44], size: [32, 48]})],
  },
]);

function defineGear(dimensions) {
  return defineShape(buildGear, {gearModule: 3, ...dimensions});
}

function defineShaft(name, partNumber, dimensions) {
  const shape = defineShape(buildCylinder, {...dimensions, chamfer: 1});
  return {name, partNumber, ...FINISHES.steel, shape};
}

const gears = defineStudio('Gears', () => [
  {
    name: 'Output gear',
    partNumber: 'GD-210',
    ...FINISHES.brass,
    shape: defineGear({toothCount: 36, width: 14, bore: 12, holeCount: 6}),
  },
  defineShaft('Output shaft', 'GD-211', {diameter: 12, length: 104}),
]);

const pinion = defineStudio('Pinion', () => [
  {
    name: 'Pinion',
    partNumber: 'GD-220',
    ...FINISHES.steel,
    shape: defineGear({toothCount: 16, width: 16, bore: 10, holeCount: 0}),
  },
  defineShaft('Input shaft', 'GD-221', {diameter: 10, length: 34}),
]);

const motor = defineStudio('Motor', () => [
  {
    name: 'Motor',
    ...FINISHES.blackUnassigned,
    shape: defineShape(buildStepperMotor, {
      width: 57,
      length: 68,
      capLength: 10,
    }),
    textures: [
      mapImage(motorNameplate, {
        origin: [28, 0, 34],
        size: [48, 42],
        xAxis: [0, 0, -1],
        zAxis: [1, 0, 0],
      }),
    ],
    decals: [
      mapImage(deletedImage, {
        origin: [0, 28, 34],
        size: [24, 24],
        zAxis: [0, 1, 0],
      }),
    ],
  },
]);

const handle = defineStudio('Handle', () => [
  {
    name: 'Handle',
    partNumber: 'GD-130',
    ...FINISHES.blackPlastic,
    shape: defineShape(buildHandle, {span: 110, height: 40, thickness: 10}),
  },
]);

const setupGauge = defineStudio('Setup gauge', ({gaugeThickness}) => [
  {
    name: 'Setup gauge',
    ...FINISHES.brass,
    shape: defineShape(buildBlock, {
      size: [104, 26, gaugeThickness],
      cornerRadius: 12,
      holes: [
        [-39, 0, 12],
        [39, 0, 10],
      ],
    }),
  },
]);

export const GEAR_DRIVE_STUDIOS = [
  brackets,
  motorMount,
  base,
  gears,
  pinion,
  motor,
  handle,
  setupGauge,
];
