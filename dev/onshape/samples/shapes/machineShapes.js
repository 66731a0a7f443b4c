import {draw} from 'replicad';
import {listCorners} from '../authoring.js';
import {buildBlock, drillHoles, extrudeDrawing} from './basicShapes.js';

function rotatePoint([x, y], angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [x * cosine - y * sine, x * sine + y * cosine];
}

function drawGearOutline(toothCount, gearModule) {
  const pitchRadius = (toothCount * gearModule) / 2;
  // One flank of the tooth on +X: root, pitch point and tip, in modules from
  // the pitch circle and from the tooth's centre line.
  const flank = [
    [-1.25, 1.02],
    [0, 0.76],
    [1, 0.34],
  ];
  const teeth = Array.from({length: toothCount}, (_, index) =>
    [-1, 1].map(side =>
      flank.map(([radial, lateral]) =>
        rotatePoint(
          [pitchRadius + radial * gearModule, side * lateral * gearModule],
          (2 * Math.PI * index) / toothCount,
        ),
      ),
    ),
  );
  const [, [lastRoot]] = teeth.at(-1);
  const pen = draw(lastRoot);
  for (const [leadingFlank, trailingFlank] of teeth) {
    pen
      .lineTo(leadingFlank[0])
      .threePointsArcTo(leadingFlank[2], leadingFlank[1])
      .lineTo(trailingFlank[2])
      .threePointsArcTo(trailingFlank[0], trailingFlank[1]);
  }
  return pen.close();
}

/** A spur gear on the Z axis, with a ring of `holeCount` lightening holes. */
export function buildGear({toothCount, gearModule, width, bore, holeCount}) {
  const pitchRadius = (toothCount * gearModule) / 2;
  const lighteningHoles = Array.from({length: holeCount}, (_, index) => [
    ...rotatePoint([0.58 * pitchRadius, 0], (2 * Math.PI * index) / holeCount),
    pitchRadius / 3,
  ]);
  return drillHoles(
    extrudeDrawing(drawGearOutline(toothCount, gearModule), width),
    [[0, 0, bore], ...lighteningHoles],
  );
}

/** An upright triangular lug, centred on the XZ plane, with two through holes. */
export function buildLug({width, thickness, boreHeight, bore, lighteningHole}) {
  const noseRadius = bore / 2 + 7;
  const [noseX, noseRise] = rotatePoint([noseRadius, 0], Math.PI / 7.5);
  const shoulderHeight = boreHeight / 8;
  const outline = draw([-width / 2, 0])
    .lineTo([width / 2, 0])
    .lineTo([width / 2, shoulderHeight])
    .lineTo([noseX, boreHeight + noseRise])
    .threePointsArcTo(
      [-noseX, boreHeight + noseRise],
      [0, boreHeight + noseRadius],
    )
    .lineTo([-width / 2, shoulderHeight])
    .close();
  return drillHoles(extrudeDrawing(outline, thickness), [
    [0, boreHeight, bore],
    [0, 0.42 * boreHeight, lighteningHole],
  ])
    .translateZ(-thickness / 2)
    .rotate(90, [0, 0, 0], [1, 0, 0]);
}

/** An upright mounting plate with its back on y = 0 and a lug towards -Y. */
export function buildWallBracket({width, height, plateThickness, reach}) {
  const plate = buildBlock({
    size: [height, width, plateThickness],
    cornerRadius: 10,
    holes: listCorners(height / 2 - 14, width / 2 - 14).map(xy => [...xy, 10]),
  });
  const lug = buildLug({
    width: height - 16,
    thickness: 12,
    boreHeight: reach,
    bore: 24,
    lighteningHole: 20,
  });
  return plate
    .fuse(lug.translateZ(plateThickness))
    .rotate(90, [0, 0, 0], [0, 0, 1])
    .rotate(90, [0, 0, 0], [1, 0, 0]);
}

/** A plate from x = `startX`, so that a longer plate grows towards +X only. */
export function buildBasePlate({size, startX, holes}) {
  const plate = buildBlock({size, cornerRadius: 12});
  return drillHoles(plate.translateX(startX + size[0] / 2), holes);
}

/** A stepper motor along Z: a laminated stack between two wider end caps. */
export function buildStepperMotor({width, length, capLength}) {
  function buildSegment(segmentWidth, segmentLength, chamfer) {
    return buildBlock({
      size: [segmentWidth, segmentWidth, segmentLength],
    }).chamfer(chamfer, edges => edges.inDirection('Z'));
  }
  return buildSegment(width - 1, length, 7)
    .fuse(buildSegment(width, capLength, 4))
    .fuse(buildSegment(width, capLength, 4).translateZ(length - capLength));
}
