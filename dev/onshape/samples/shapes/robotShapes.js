import {draw, makeCylinder} from 'replicad';
import {drillHoles, extrudeDrawing} from './basicShapes.js';

/** A point is `[x, y]`, or `[x, y, filletRadius]` after the first. */
function drawPolygon([firstPoint, ...points]) {
  const pen = draw(firstPoint);
  for (const [x, y, filletRadius] of points) {
    pen.lineTo([x, y]);
    if (filletRadius) {
      pen.customCorner(filletRadius);
    }
  }
  return pen.close();
}

/** Revolves a polygon of `[radius, z]` about Z. */
export function buildTurnedPart({profile, holes = []}) {
  return drillHoles(drawPolygon(profile).sketchOnPlane('XZ').revolve(), holes);
}

/** A cup along Z that opens upwards, with a solid branch along +X. */
export function buildJointHousing({
  radius,
  halfHeight,
  branchRadius,
  reach,
  cavityRadius,
  cavityFloor,
  screwHoles,
  screwDepth,
}) {
  const body = buildTurnedPart({
    profile: [
      [0, -halfHeight],
      [radius, -halfHeight, 3],
      [radius, halfHeight],
      [0, halfHeight],
    ],
  })
    // The seam of the revolved face must not cross the branch.
    .rotate(180)
    .fuse(makeCylinder(branchRadius, reach, [0, 0, 0], [1, 0, 0]))
    .cut(makeCylinder(cavityRadius, 2 * halfHeight, [0, 0, cavityFloor]));
  return screwHoles.reduce(
    (solid, [x, y, diameter]) =>
      solid.cut(
        makeCylinder(diameter / 2, screwDepth, [x, y, halfHeight - screwDepth]),
      ),
    body,
  );
}

function extrudeAboutXzPlane(drawing, thickness, holes) {
  return drillHoles(extrudeDrawing(drawing, thickness), holes)
    .translateZ(-thickness / 2)
    .rotate(90, [0, 0, 0], [1, 0, 0]);
}

/** A plate centred on the XZ plane; `outline` and `holes` are in X and Z. */
export function buildProfilePlate({outline, thickness, holes}) {
  return extrudeAboutXzPlane(drawPolygon(outline), thickness, holes);
}

/** A bar centred on the XZ plane, with holes at the origin and at z = `length`. */
export function buildLinkPlate({length, width, thickness, bore}) {
  const outline = draw([width / 2, 0])
    .vLine(length)
    .tangentArc(-width, 0)
    .vLine(-length)
    .tangentArc(width, 0)
    .close();
  return extrudeAboutXzPlane(outline, thickness, [
    [0, 0, bore],
    [0, length, bore],
  ]);
}
