const ALUMINUM = {name: 'Aluminum - 6061', kilogramsPerCubicMeter: 2700};
const STEEL = {name: 'Steel', kilogramsPerCubicMeter: 7850};
const BRASS = {name: 'Brass', kilogramsPerCubicMeter: 8500};
const BEECH = {name: 'Beech', kilogramsPerCubicMeter: 720};
const ABS = {name: 'ABS', kilogramsPerCubicMeter: 1050};

/** `color` is sRGB and alpha in 0..1, as Onshape writes `baseColorFactor`. */
function createFinish(hexColor, material) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return {color: [...channels.map(channel => channel / 255), 1], material};
}

export const FINISHES = {
  aluminum: createFinish('#b9c0cc', ALUMINUM),
  brightAluminum: createFinish('#d9dde5', ALUMINUM),
  whiteAluminum: createFinish('#eceef2', ALUMINUM),
  blueAnodized: createFinish('#2a6fd6', ALUMINUM),
  brass: createFinish('#d39e1e', BRASS),
  steel: createFinish('#c4c8d0', STEEL),
  blackOxide: createFinish('#3a3f4c', STEEL),
  whitePaint: createFinish('#eceef2', STEEL),
  orangePaint: createFinish('#f0531f', STEEL),
  yellowPaint: createFinish('#f2c21b', STEEL),
  beech: createFinish('#e2b06c', BEECH),
  orangePlastic: createFinish('#f0531f', ABS),
  blackPlastic: createFinish('#2b2f3a', ABS),
  // Without a material, a part has no mass.
  blackUnassigned: createFinish('#2f3441'),
  onshapeDefault: createFinish('#9dcfed'),
  greyUnassigned: createFinish('#c8c8c8'),
};
