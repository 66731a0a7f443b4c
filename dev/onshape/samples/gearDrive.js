import {
  createTransform,
  defineAssembly,
  defineBlob,
  fixInstance,
  placeAssembly,
  placePart,
} from './authoring.js';
import {BOLT_POSITIONS, GEAR_DRIVE_STUDIOS} from './gearDriveStudios.js';
import {hardwareLibrary, placeHardware} from './hardwareLibrary.js';
import {controllerLabel, motorNameplate} from './images.js';
import {
  defineFastenedMate,
  defineGearRelation,
  defineMateGroup,
  defineRevoluteMate,
  listInstanceNames,
} from './mates.js';

// Turns a part's Z axis to the front.
const FORWARD = [90, 0, 0];

const defineOutputMates = () => [
  defineMateGroup('Supports', ['Bracket L', 'Bracket R']),
  defineFastenedMate('Bearing <1>', 'Bracket L'),
  defineFastenedMate('Bearing <2>', 'Bracket R'),
  defineFastenedMate('Output gear', 'Output shaft'),
  defineRevoluteMate('Output', ['Output shaft', 'Bearing <1>'], {
    connector: createTransform([0, -21, 76], FORWARD),
  }),
];

const defineInputMates = ({riserCount}) => [
  defineFastenedMate('Motor mount', 'Motor'),
  ...(riserCount ? [defineFastenedMate('Riser', 'Motor')] : []),
  defineFastenedMate('Pinion', 'Input shaft'),
  defineRevoluteMate('Input', ['Input shaft', 'Motor'], {
    connector: createTransform([0, 18, 52], FORWARD),
  }),
];

const defineMainMates = ({handleCount}) => [
  ...[
    'Output stage/Bracket L',
    'Input stage/Motor',
    'Controller',
    ...listInstanceNames('Hex bolt M10', BOLT_POSITIONS.length),
    ...listInstanceNames('Handle', handleCount),
  ].map(path => defineFastenedMate(path, 'Base plate')),
  defineGearRelation(
    'Gear mesh',
    ['Output stage/Output', 'Input stage/Input'],
    -36 / 16,
  ),
];

const outputStage = defineAssembly(
  'Output stage',
  () => [
    placePart('Brackets', 'Bracket L', [0, -28, 0]),
    placePart('Brackets', 'Bracket R', [0, 28, 0]),
    placePart('Gears', 'Output gear', [0, 7, 76], FORWARD),
    placePart('Gears', 'Output shaft', [0, 48, 76], FORWARD),
    placeHardware('Bearing', [0, -21, 76], FORWARD),
    placeHardware('Bearing', [0, 35, 76], FORWARD),
  ],
  {defineFeatures: defineOutputMates},
);

const inputStage = defineAssembly(
  'Input stage',
  ({riserCount}) => [
    placePart('Motor', 'Motor', [0, 86, 52], FORWARD),
    placePart('Motor mount', 'Motor mount', [0, 18, 52], FORWARD),
    placePart('Pinion', 'Pinion', [0, 8, 52], [90, 2, 0]),
    placePart('Pinion', 'Input shaft', [0, 18, 52], FORWARD),
    ...(riserCount ? [placePart('Motor mount', 'Riser', [0, 52, 0])] : []),
  ],
  {defineFeatures: defineInputMates},
);

const mainAssembly = defineAssembly(
  'Gear drive',
  values => [
    fixInstance(placePart('Base', 'Base plate', [0, 0, 0])),
    placeAssembly('Output stage', [-50, -16, 8]),
    placeAssembly('Input stage', [24.2, -16, 8]),
    placePart('Base', 'Controller', [98, values.controllerOffset, 8]),
    ...BOLT_POSITIONS.map(xy => placeHardware('Hex bolt M10', [...xy, 8])),
    ...(values.handleCount
      ? [placePart('Handle', 'Handle', [150, 0, 8], [0, 0, 90])]
      : []),
  ],
  {defineFeatures: defineMainMates},
);

export const gearDrive = {
  name: 'Gear drive',
  ageMinutes: 4,
  libraries: [hardwareLibrary],
  parameters: {
    baseLength: {label: 'Base length (mm)', value: 260, min: 250, max: 600},
    bracketThickness: {
      label: 'Bracket thickness (mm)',
      value: 12,
      min: 4,
      max: 30,
    },
    controllerOffset: {
      label: 'Controller mate offset (mm)',
      value: 0,
      min: -30,
      max: 30,
    },
    gaugeThickness: {
      label: 'Setup gauge thickness (mm)',
      value: 4,
      min: 1,
      max: 50,
    },
    handleCount: {label: 'Handles', value: 0, min: 0, max: 1},
    riserCount: {label: 'Risers', value: 1, min: 0, max: 1},
  },
  versions: [
    {
      name: 'V1',
      values: {
        baseLength: 300,
        controllerOffset: -25,
        handleCount: 1,
        riserCount: 0,
      },
    },
    {name: 'V2'},
  ],
  elements: [
    mainAssembly,
    outputStage,
    inputStage,
    ...GEAR_DRIVE_STUDIOS,
    {type: 'BILLOFMATERIALS', name: 'BOM : Gear drive'},
    defineBlob(controllerLabel),
    defineBlob(motorNameplate),
  ],
};
