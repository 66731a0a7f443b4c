import {draw, makeCompound, makeCylinder} from 'replicad';

// Lengths are millimetres.

function revolveAboutZ(pen) {
  return pen.close().sketchOnPlane('XZ').revolve([0, 0, 1]);
}

/** The material that a hole parallel to Z removes below the height `topZ`. */
function buildHoleTool({
  x,
  y,
  topZ,
  diameter,
  style,
  recessWidth,
  recessDepth,
}) {
  const radius = diameter / 2;
  const recessRadius = radius + recessWidth;
  const floorZ = topZ - recessDepth;
  // `[radius, z]`, from the bottom up.
  const profile = {
    plain: [[radius, -1]],
    blind: [[radius, floorZ]],
    chamfered: [
      [radius, -1],
      [radius, topZ - recessWidth],
      [recessRadius + 0.1, topZ + 0.1],
    ],
    counterbored: [
      [radius, -1],
      [radius, floorZ],
      [recessRadius, floorZ],
    ],
  }[style];
  const pen = draw([0, profile[0][1]]);
  profile.forEach(point => pen.lineTo(point));
  return revolveAboutZ(pen.vLineTo(topZ + 0.2).hLineTo(0)).translate(x, y, 0);
}

/**
 * A plate from the origin along +X and +Y, which rises from `thickness` to
 * `stepHeight` at `stepX`. The step has a concave and a convex fillet, and the far
 * end a chamfer. `holes` are parallel to Z, and `crossHole` is parallel to Y.
 */
function buildPlate(dimensions) {
  const {length, width, thickness, stepX, stepHeight} = dimensions;
  const {filletRadius, chamferWidth, holes, crossHole} = dimensions;
  const body = draw([0, 0])
    .vLineTo(thickness)
    .hLineTo(stepX - filletRadius)
    .tangentArc(filletRadius, filletRadius)
    .vLineTo(stepHeight - filletRadius)
    .tangentArc(filletRadius, filletRadius)
    .hLineTo(length - chamferWidth)
    .line(chamferWidth, -chamferWidth)
    .vLineTo(0)
    .close()
    .sketchOnPlane('XZ', -width)
    .extrude(width);
  const {x, z, diameter} = crossHole;
  return body.cut(
    makeCompound([
      ...holes.map(buildHoleTool),
      makeCylinder(diameter / 2, width + 2, [x, -1, z], [0, 1, 0]),
    ]),
  );
}

/**
 * A shaft from the origin along +Z with chamfered ends, which narrows from
 * `baseDiameter` to `tipDiameter` at `shoulderZ`. Its tip can be a hemisphere.
 */
function buildShaft(dimensions) {
  const {length, shoulderZ, chamferWidth, filletRadius, endStyle} = dimensions;
  const tipRadius = dimensions.tipDiameter / 2;
  const boreRadius = dimensions.boreDiameter / 2;
  const pen = draw([boreRadius, 0])
    .hLineTo(dimensions.baseDiameter / 2 - chamferWidth)
    .line(chamferWidth, chamferWidth)
    .vLineTo(shoulderZ)
    .hLineTo(tipRadius + filletRadius);
  if (filletRadius > 0) {
    pen.tangentArc(-filletRadius, filletRadius);
  }
  if (endStyle === 'ball') {
    pen.vLineTo(length - tipRadius).tangentArc(-tipRadius, tipRadius);
  } else {
    pen
      .vLineTo(length - chamferWidth)
      .line(-chamferWidth, chamferWidth)
      .hLineTo(boreRadius);
  }
  return revolveAboutZ(pen);
}

/** The replicad solid of a design (see generateDesign), in its Part Studio's frame. */
export function buildSolid({family, dimensions, studioPose}) {
  const buildFamily = {plate: buildPlate, shaft: buildShaft}[family];
  return buildFamily(dimensions)
    .rotate(studioPose.angleDegrees, [0, 0, 0], studioPose.axis)
    .translate(studioPose.translation);
}
