import {
  defineAssembly,
  defineBlob,
  placeAssembly,
  placePart,
} from './authoring.js';
import {BOLT_POSITIONS, GEAR_DRIVE_STUDIOS} from './gearDriveStudios.js';
import {hardwareLibrary, placeHardware} from './hardwareLibrary.js';
import {controllerLabel, motorNameplate} from './images.js';

// Turns a part's Z axis to the front.
const FORWARD = [90, 0, 0];

const outputStage = defineAssembly('Output stage', () => [
  placePart('Brackets', 'Bracket L', [0, -28, 0]),
  placePart('Brackets', 'Bracket R', [0, 28, 0]),
  placePart('Gears', 'Output gear', [0, 7, 76], FORWARD),
  placePart('Gears', 'Output shaft', [0, 48, 76], FORWARD),
  placeHardware('Bearing', [0, -21, 76], FORWARD),
  placeHardware('Bearing', [0, 35, 76], FORWARD),
]);

const inputStage = defineAssembly('Input stage', ({riserCount}) => [
  placePart('Motor', 'Motor', [0, 86, 52], FORWARD),
  placePart('Motor mount', 'Motor mount', [0, 18, 52], FORWARD),
  placePart('Pinion', 'Pinion', [0, 8, 52], [90, 2, 0]),
  placePart('Pinion', 'Input shaft', [0, 18, 52], FORWARD),
  ...(riserCount ? [placePart('Motor mount', 'Riser', [0, 52, 0])] : []),
]);

const mainAssembly = defineAssembly('Gear drive', values => [
  placePart('Base', 'Base plate', [0, 0, 0]),
  placeAssembly('Output stage', [-50, -16, 8]),
  placeAssembly('Input stage', [24.2, -16, 8]),
  placePart('Base', 'Controller', [98, values.controllerOffset, 8]),
  ...BOLT_POSITIONS.map(xy => placeHardware('Hex bolt M10', [...xy, 8])),
  ...(values.handleCount
    ? [placePart('Handle', 'Handle', [150, 0, 8], [0, 0, 90])]
    : []),
]);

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
