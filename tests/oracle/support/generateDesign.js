import {Random} from './random.js';

export const DESIGN_COUNT = 300;

const HOLE_STYLES = ['plain', 'chamfered', 'counterbored', 'blind'];
// OpenCascade's facets span half of its angular tolerance, so the first of these
// gives the tessellation that the server requests from Onshape.
const ANGULAR_TOLERANCES_RADIANS = [0.218, 0.35, 0.5];

/**
 * The design of part number `seed`: `{family, dimensions, studioPose, meshOptions}`
 * for loadKernelPart. Even seeds are plates and odd seeds are shafts. Lengths are
 * multiples of 0.5 mm, and one part in ten is over 1 m long.
 */
export function generateDesign(seed) {
  const random = new Random(seed);
  const length = random.drawDimension(
    random.drawBoolean(0.1)
      ? random.drawLogarithmic(1100, 20_000)
      : random.drawLogarithmic(40, 1000),
  );
  const isPlate = seed % 2 === 0;
  return {
    family: isPlate ? 'plate' : 'shaft',
    dimensions: isPlate ? drawPlate(random, length) : drawShaft(random, length),
    // Most parts are modelled along the axes of their Part Studio.
    studioPose: {
      axis: random.drawDirection().toArray(),
      angleDegrees: random.drawBoolean(0.2) ? random.drawFloat(5, 175) : 0,
      translation: [0, 1, 2].map(() => random.drawDimension(-500, 500)),
    },
    meshOptions: {
      tolerance: 0.12,
      angularTolerance: random.drawItem(ANGULAR_TOLERANCES_RADIANS),
    },
  };
}

/** See buildPlate. `unit` scales the features, so that none meets another. */
function drawPlate(random, length) {
  const unit = Math.min(length / 14, random.drawFloat(4, 20));
  const drawUnits = (min, max) => random.drawDimension(min * unit, max * unit);
  const drawX = (min, max) => random.drawDimension(min * length, max * length);
  const width = drawUnits(6, 14);
  const thickness = drawUnits(1, 2);
  const stepHeight = thickness + drawUnits(2, 3);
  const drawHole = (x, topZ) => ({
    x,
    topZ,
    y: random.drawDimension(2 * unit, width - 2 * unit),
    diameter: drawUnits(0.7, 1.5),
    style: random.drawItem(HOLE_STYLES),
    recessWidth: drawUnits(0.2, 0.3),
    recessDepth: drawUnits(0.4, 0.6),
  });
  return {
    length,
    width,
    thickness,
    stepHeight,
    stepX: drawX(0.48, 0.52),
    filletRadius: drawUnits(0.4, 0.9),
    chamferWidth: drawUnits(0.5, 0.9),
    holes: [
      drawHole(drawX(0.1, 0.13), thickness),
      drawHole(drawX(0.3, 0.32), thickness),
      drawHole(drawX(0.81, 0.84), stepHeight),
    ],
    crossHole: {
      x: drawX(0.63, 0.67),
      z: drawUnits(1.2, 1.8),
      diameter: drawUnits(0.7, 1.3),
    },
  };
}

/** See buildShaft. */
function drawShaft(random, length) {
  const unit = Math.min(length / 10, random.drawFloat(4, 20));
  const drawUnits = (min, max) => random.drawDimension(min * unit, max * unit);
  const endStyle = random.drawItem(['flat', 'flat', 'bored', 'bored', 'ball']);
  return {
    length,
    endStyle,
    shoulderZ: random.drawDimension(0.3 * length, 0.6 * length),
    baseDiameter: drawUnits(4, 5),
    tipDiameter: drawUnits(2, 2.6),
    boreDiameter: endStyle === 'bored' ? drawUnits(0.6, 1) : 0,
    chamferWidth: drawUnits(0.12, 0.2),
    filletRadius: random.drawBoolean(0.2) ? drawUnits(0.25, 0.45) : 0,
  };
}
