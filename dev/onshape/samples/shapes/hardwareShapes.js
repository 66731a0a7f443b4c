import {draw, drawPolysides, makeCompound, makeCylinder} from 'replicad';
import {buildCylinder, drillHoles, extrudeDrawing} from './basicShapes.js';

function buildHexPrism(widthAcrossFlats, height) {
  const cornerRadius = widthAcrossFlats / Math.sqrt(3);
  return extrudeDrawing(drawPolysides(cornerRadius, 6), height);
}

export function buildHexNut({widthAcrossFlats, height, bore}) {
  return drillHoles(buildHexPrism(widthAcrossFlats, height), [[0, 0, bore]]);
}

/** A bolt with its chamfered head above the XY plane and its shank below. */
export function buildHexBolt({widthAcrossFlats, headHeight, diameter, length}) {
  const radius = widthAcrossFlats / 2;
  const chamferCone = draw([0, 0])
    .lineTo([radius + headHeight, 0])
    .lineTo([radius - 0.5, headHeight])
    .lineTo([0, headHeight])
    .close()
    .sketchOnPlane('XZ')
    .revolve();
  return buildHexPrism(widthAcrossFlats, headHeight)
    .intersect(chamferCone)
    .fuse(makeCylinder(diameter / 2, length, [0, 0, -length]));
}

/** Three separate solids: the outer race, the recessed seal and the inner race. */
export function buildBearing({diameter, bore, length}) {
  const sealDiameter = diameter - 4;
  const sealBore = bore + 4;
  return makeCompound([
    buildCylinder({diameter, bore: sealDiameter, length}),
    buildCylinder({
      diameter: sealDiameter,
      bore: sealBore,
      length: length - 1.6,
    }).translateZ(0.8),
    buildCylinder({diameter: sealBore, bore, length}),
  ]);
}
