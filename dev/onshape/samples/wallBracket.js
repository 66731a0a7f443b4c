import {defineStudio} from './authoring.js';
import {FINISHES} from './finishes.js';
import {defineShape} from './shapes/defineShape.js';
import {buildWallBracket} from './shapes/machineShapes.js';

const SIZES = {
  Small: {width: 80, height: 120, reach: 63},
  Large: {width: 100, height: 180, reach: 103},
};

export const wallBracket = {
  name: 'Wall bracket',
  ageMinutes: 3 * 24 * 60,
  parameters: {
    plateThickness: {label: 'Plate thickness (mm)', value: 8, min: 3, max: 40},
  },
  elements: [
    defineStudio(
      'Wall bracket',
      ({size, plateThickness}) => [
        {
          name: 'Wall bracket',
          partNumber: `WB-${SIZES[size].height}`,
          ...FINISHES.brightAluminum,
          shape: defineShape(buildWallBracket, {
            ...SIZES[size],
            plateThickness,
          }),
        },
      ],
      {
        configurationInputs: [
          {id: 'size', name: 'Size', options: Object.keys(SIZES)},
        ],
      },
    ),
    {type: 'DRAWING', name: 'Bracket drawing'},
  ],
};
