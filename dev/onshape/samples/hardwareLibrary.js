import {defineStudio, placePart} from './authoring.js';
import {FINISHES} from './finishes.js';
import {COARSE_MESH, defineShape} from './shapes/defineShape.js';
import {buildBearing, buildHexBolt} from './shapes/hardwareShapes.js';

const hardware = defineStudio('Hardware', () => [
  {
    name: 'Hex bolt M10',
    partNumber: 'ISO 4017 M10x8',
    ...FINISHES.blackOxide,
    shape: defineShape(
      buildHexBolt,
      {widthAcrossFlats: 16, headHeight: 7, diameter: 10, length: 8},
      COARSE_MESH,
    ),
  },
  {
    name: 'Bearing',
    partNumber: 'BRG-12-26',
    bodyType: 'composite',
    ...FINISHES.blackOxide,
    shape: defineShape(buildBearing, {diameter: 26, bore: 12, length: 14}),
  },
]);

/** A document that no account can open except through `linkDocumentId`. */
export const hardwareLibrary = {
  name: 'Hardware library',
  versions: [{name: 'Released'}],
  elements: [hardware],
};

export function placeHardware(partKey, position, anglesDegrees) {
  return {
    ...placePart(hardware.name, partKey, position, anglesDegrees),
    library: hardwareLibrary,
  };
}
