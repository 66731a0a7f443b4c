import {drawRoundedRectangle, makeBox, makeCylinder} from 'replicad';

const DRILL_LENGTH = 10_000;

/** Cuts a hole parallel to Z through `solid` for each `[x, y, diameter]`. */
export function drillHoles(solid, holes) {
  return holes.reduce(
    (result, [x, y, diameter]) =>
      result.cut(
        makeCylinder(diameter / 2, DRILL_LENGTH, [x, y, -DRILL_LENGTH / 2]),
      ),
    solid,
  );
}

export function extrudeDrawing(drawing, height) {
  return drawing.sketchOnPlane('XY').extrude(height);
}

/** A block centred on the Z axis, standing on the XY plane. */
export function buildBlock({size: [x, y, z], cornerRadius = 0, holes = []}) {
  const outline = drawRoundedRectangle(x, y, cornerRadius);
  return drillHoles(extrudeDrawing(outline, z), holes);
}

/** A block with its top edges rounded by `edgeRadius`. */
export function buildHousing({size, cornerRadius, edgeRadius}) {
  return buildBlock({size, cornerRadius}).fillet(edgeRadius, edges =>
    edges.inPlane('XY', size[2]),
  );
}

export function buildBox({minCorner, maxCorner}) {
  return makeBox(minCorner, maxCorner);
}

/** A cylinder along Z; a tube when `bore` is set. */
export function buildCylinder({diameter, length, bore, chamfer}) {
  const cylinder = makeCylinder(diameter / 2, length);
  const solid = chamfer
    ? cylinder.chamfer(chamfer, edges => edges.ofCurveType('CIRCLE'))
    : cylinder;
  return bore ? drillHoles(solid, [[0, 0, bore]]) : solid;
}

/** The half of a cylinder along Z that lies on the -Y side. */
export function buildHalfCylinder({diameter, length}) {
  return makeCylinder(diameter / 2, length).cut(
    makeBox([-diameter, 0, 0], [diameter, diameter, length]),
  );
}

/** A U-shaped pull handle that spans X and rises along Z. */
export function buildHandle({span, height, thickness}) {
  const outer = drawRoundedRectangle(span, 2 * height, 1.5 * thickness);
  const inner = drawRoundedRectangle(
    span - 2 * thickness,
    2 * (height - thickness),
    thickness / 2,
  );
  return outer
    .cut(inner)
    .sketchOnPlane('XZ', -thickness / 2)
    .extrude(thickness)
    .cut(makeBox([-span, -span, -span], [span, span, 0]));
}

/** A C-channel along X. Its web starts at y = 0 and its flanges point to +Y. */
export function buildChannel({length, height, flange, wall}) {
  const [x, z] = [length / 2, height / 2];
  return makeBox([-x, 0, -z], [x, flange, z]).cut(
    makeBox([-x, wall, wall - z], [x, flange, z - wall]),
  );
}

/** A block with a bay of `baySize` at each of `bayHeights`, open on its -Y side. */
export function buildCabinet({size, baySize, bayHeights}) {
  const bayY = (baySize[1] - size[1]) / 2;
  return bayHeights.reduce(
    (cabinet, z) =>
      cabinet.cut(buildBlock({size: baySize}).translate([0, bayY, z])),
    buildBlock({size}),
  );
}

/** A front panel, as `buildBlock`, with an open box on its +Y side at the height `boxZ`. */
export function buildDrawer({frontSize, boxSize, boxZ, wall}) {
  const [width, depth, height] = boxSize;
  const [x, y] = [width / 2, frontSize[1] / 2];
  const box = makeBox([-x, y, boxZ], [x, y + depth, boxZ + height]).cut(
    makeBox(
      [wall - x, y, boxZ + wall],
      [x - wall, y + depth - wall, boxZ + height],
    ),
  );
  return buildBlock({size: frontSize}).fuse(box);
}
