import {
  defineAssembly,
  defineBlob,
  defineStudio,
  mapImage,
  placePart,
} from './authoring.js';
import {FINISHES} from './finishes.js';
import {deletedImage, quadrantsJpeg, quadrantsPng} from './images.js';
import {
  buildBlock,
  buildBox,
  buildCylinder,
  buildHalfCylinder,
} from './shapes/basicShapes.js';
import {defineShape} from './shapes/defineShape.js';

const SCREW_NAME = '1/4-20 x 0.75 SHCS';
const CYRILLIC_NAME = 'Кронштейн';
const SPACER_COUNT = 40;
const BLOCK_SIZES = {Small: 20, Large: 50};
// Neither changes the geometry.
const CONDITIONAL_INPUTS = [
  {
    id: 'grade',
    name: 'Grade',
    options: ['Standard', 'Precision'],
    visibilityCondition: {
      btType: 'BTParameterVisibilityOnEqual-180',
      parameterId: 'size',
      value: 'Large',
    },
  },
  {
    id: 'stage',
    name: 'Stage',
    options: ['Released', 'Draft'],
    visibilityCondition: {btType: 'BTParameterVisibilityAlwaysHidden-176'},
  },
];

const SIZE_INPUT = {
  id: 'size',
  name: 'Size',
  options: Object.keys(BLOCK_SIZES),
};

const IMAGE_PLATE = defineShape(buildBlock, {size: [100, 100, 5]});
const IMAGE_CYLINDER = {diameter: 60, length: 80};
const CYLINDER_FRONT = {origin: [0, 0, 40], xAxis: [0, -1, 0], radius: 30};

function defineCube(size) {
  return defineShape(buildBlock, {size: [size, size, size]});
}

function definePart(name, shape, fields) {
  return {name, shape, ...FINISHES.onshapeDefault, ...fields};
}

function defineSinglePartStudio(name, shape, fields) {
  return defineStudio(name, () => [definePart(name, shape, fields)]);
}

const measurementElements = [
  defineSinglePartStudio(
    'Cube',
    defineShape(buildBox, {
      minCorner: [2000, 2000, 1000],
      maxCorner: [3000, 3000, 2000],
    }),
  ),
  defineSinglePartStudio(
    'Plate',
    defineShape(buildBlock, {size: [50, 30, 6], holes: [[0, 0, 10]]}),
  ),
  defineSinglePartStudio(
    'Tube',
    defineShape(buildCylinder, {diameter: 40, bore: 24, length: 60}),
  ),
  defineStudio('Block', ({blockSize}) => [
    definePart('Block', defineCube(blockSize), {
      ...FINISHES.aluminum,
      partNumber: 'TS-040',
    }),
  ]),
  defineSinglePartStudio('Small block', defineCube(10)),
  defineAssembly('Plate and block', () => [
    placePart('Plate', 'Plate', [0, 0, 0]),
    placePart('Block', 'Block', [0, 120, 0]),
  ]),
];

const imageStudios = [
  defineSinglePartStudio('Decal plate', IMAGE_PLATE, {
    ...FINISHES.greyUnassigned,
    decals: [mapImage(quadrantsPng, {origin: [10, 20, 5], size: [60, 40]})],
  }),
  defineSinglePartStudio(
    'Decal cylinder',
    defineShape(buildCylinder, IMAGE_CYLINDER),
    {
      ...FINISHES.greyUnassigned,
      decals: [mapImage(quadrantsJpeg, {...CYLINDER_FRONT, size: [48, 40]})],
    },
  ),
  defineSinglePartStudio('Textured plate', IMAGE_PLATE, {
    ...FINISHES.greyUnassigned,
    textures: [mapImage(quadrantsJpeg, {origin: [0, 0, 5], size: [100, 100]})],
  }),
  defineSinglePartStudio(
    'Textured cylinder',
    defineShape(buildHalfCylinder, IMAGE_CYLINDER),
    {
      ...FINISHES.greyUnassigned,
      textures: [
        mapImage(quadrantsPng, {...CYLINDER_FRONT, size: [30 * Math.PI, 80]}),
      ],
    },
  ),
  defineSinglePartStudio('Missing decal', IMAGE_PLATE, {
    ...FINISHES.greyUnassigned,
    decals: [mapImage(deletedImage, {origin: [0, 0, 5], size: [60, 40]})],
  }),
];

const oddParts = defineStudio('Odd parts', () => [
  definePart(
    SCREW_NAME,
    defineShape(buildCylinder, {diameter: 6.35, length: 19.05}),
  ),
  definePart(CYRILLIC_NAME, defineShape(buildBlock, {size: [60, 16, 4]})),
  definePart('Spacer', defineCube(12)),
]);

const oddNames = defineAssembly('Odd names', () => [
  placePart('Odd parts', SCREW_NAME, [0, -30, 0]),
  placePart('Odd parts', CYRILLIC_NAME, [80, -30, 0]),
  ...Array.from({length: SPACER_COUNT}, (_, index) => {
    const [column, row] = [index % 8, Math.floor(index / 8)];
    return placePart('Odd parts', 'Spacer', [20 * column, 20 * row, 0]);
  }),
]);

// Some real exports carry no part ids, and these two have the same name.
const unidentifiedParts = defineStudio(
  'Unidentified parts',
  () => [
    definePart('Twin', defineCube(10)),
    definePart(
      'Twin',
      defineShape(buildBox, {minCorner: [20, -10, 0], maxCorner: [40, 10, 20]}),
    ),
  ],
  {omitsExportIds: true},
);

const instanceStates = defineAssembly('Instance states', () => [
  placePart('Block', 'Block', [0, 0, 0]),
  {...placePart('Tube', 'Tube', [60, 0, 0]), isHidden: true},
  {...placePart('Plate', 'Plate', [120, 0, 0]), isSuppressed: true},
  placePart('Block', 'Deleted part', [180, 0, 0]),
]);

const configuredElements = [
  defineStudio(
    'Configured block',
    ({size}) => [definePart('Configured block', defineCube(BLOCK_SIZES[size]))],
    {configurationInputs: [SIZE_INPUT, ...CONDITIONAL_INPUTS]},
  ),
  defineAssembly(
    'Configured pair',
    ({size}) =>
      [0, 100].map(x => ({
        ...placePart('Configured block', 'Configured block', [x, 0, 0]),
        configuration: `size=${size}`,
      })),
    {configurationInputs: [SIZE_INPUT]},
  ),
];

export const testShapes = {
  name: 'Test shapes',
  ageMinutes: 45 * 24 * 60,
  parameters: {
    blockSize: {label: 'Block size (mm)', value: 40, min: 1, max: 10_000},
  },
  elements: [
    ...measurementElements,
    ...imageStudios,
    oddNames,
    oddParts,
    unidentifiedParts,
    instanceStates,
    ...configuredElements,
    defineStudio('Empty studio', () => []),
    defineAssembly('Empty assembly', () => []),
    defineBlob(quadrantsPng),
    defineBlob(quadrantsJpeg),
  ],
};
