import {Vector3} from 'three';
import {getPartBox} from './getPartBox';
import {CONTACT_TOLERANCE_METERS, OrientedBox} from './OrientedBox';

// Two principal moments are equal if they differ by less than this part of their
// difference from the third.
const MAX_MOMENT_DIFFERENCE_RATIO = 0.02;
const MIN_ALIGNED_COSINE = 0.998;
const GAP_PER_WIDTH = 0.25;
const GAP_PER_ASSEMBLY_LENGTH = 0.04;

/**
 * A child of an assembly: a part or a whole subassembly, in the model frame.
 *
 * @typedef {object} Component
 * @property {OrientedBox} box Around it while it is assembled.
 * @property {number} size The box's area, or a part's own if that is less, as a wire's
 *   is. Equal parts have equal sizes.
 * @property {number} widthMeters The box's middle side.
 * @property {number} lengthMeters The box's longest side.
 * @property {?Vector3} axis The axis of a turned part, such as a screw or a ring.
 * @property {Vector3} centroidOffset From the box's centre. It points to the head
 *   of a screw, and to the closed end of a housing.
 * @property {number} basePartIndex The part that stays as the component comes apart.
 * @property {Vector3} basePoint The centre of that part.
 * @property {ShapeNode} assembledShape The boxes of its parts.
 * @property {?ShapeNode} explodedShape Those of a subassembly that is taken apart.
 */

function createComponent(box, {areaSquareMeters = Infinity, ...fields}) {
  const [height, width, length] = [...box.halfSizes].sort((a, b) => a - b);
  const size = Math.min(
    areaSquareMeters,
    8 * (height * width + width * length + length * height),
  );
  return {
    box,
    size: Number(size.toPrecision(4)),
    widthMeters: 2 * width,
    lengthMeters: 2 * length,
    ...fields,
  };
}

/** The principal axis about which the other two moments are equal, or null. */
function findSymmetryAxis({principalMoments, principalAxes}) {
  const index = principalMoments.findIndex((moment, axisIndex) => {
    const first = principalMoments[(axisIndex + 1) % 3];
    const second = principalMoments[(axisIndex + 2) % 3];
    const contrast = Math.min(first, Math.abs(moment - first));
    return (
      contrast > MAX_MOMENT_DIFFERENCE_RATIO * first &&
      Math.abs(first - second) < MAX_MOMENT_DIFFERENCE_RATIO * contrast
    );
  });
  if (index < 0) {
    return null;
  }
  // Tessellation tilts the axis slightly away from the one that it was drawn on.
  const isAligned = principalAxes[index].some(
    value => Math.abs(value) > MIN_ALIGNED_COSINE,
  );
  const axis = new Vector3().fromArray(principalAxes[index]);
  return isAligned ? axis.round() : axis;
}

/** Returns the Component of a part. */
export function createPartComponent(partIndex, geometry, partToModelMatrix) {
  const {shapeSignature} = geometry;
  const partBox = getPartBox(geometry);
  const center = partBox.center.clone().applyMatrix4(partToModelMatrix);
  const axes = partBox.axes.map(axis =>
    axis.clone().transformDirection(partToModelMatrix),
  );
  const partAxis = shapeSignature && findSymmetryAxis(shapeSignature);
  const box = new OrientedBox(center, axes, partBox.halfSizes);
  return createComponent(box, {
    areaSquareMeters: shapeSignature?.areaSquareMeters,
    axis: partAxis?.transformDirection(partToModelMatrix) ?? null,
    centroidOffset: shapeSignature
      ? new Vector3()
          .fromArray(shapeSignature.centroid)
          .applyMatrix4(partToModelMatrix)
          .sub(center)
      : new Vector3(),
    basePartIndex: partIndex,
    basePoint: center,
    assembledShape: box,
    explodedShape: null,
  });
}

/** A generator that returns the box around `components`, aligned with the first. */
export function* encloseComponents(components) {
  const {axes} = components[0].box;
  const lows = [Infinity, Infinity, Infinity];
  const highs = [-Infinity, -Infinity, -Infinity];
  for (const {box} of components) {
    axes.forEach((axis, index) => {
      const position = box.center.dot(axis);
      const radius = box.getRadius(axis);
      lows[index] = Math.min(lows[index], position - radius);
      highs[index] = Math.max(highs[index], position + radius);
    });
    yield;
  }
  return OrientedBox.fromRanges(axes, lows, highs);
}

/** Returns the Component of an assembly that comes apart around `base`. */
export function createAssemblyComponent(box, base, shapes) {
  return createComponent(box, {
    axis: null,
    centroidOffset: new Vector3(),
    basePartIndex: base.basePartIndex,
    basePoint: base.basePoint,
    ...shapes,
  });
}

/** The free distance that a Component keeps ahead of and behind itself. */
export function getGapMeters(
  {widthMeters, lengthMeters},
  assemblyLengthMeters,
) {
  return (
    GAP_PER_WIDTH * widthMeters +
    Math.min(lengthMeters, GAP_PER_ASSEMBLY_LENGTH * assemblyLengthMeters) +
    CONTACT_TOLERANCE_METERS
  );
}

/** A subassembly needs room both before and after it comes apart. */
export function listOccupiedShapes({assembledShape, explodedShape}) {
  return explodedShape ? [assembledShape, explodedShape] : [assembledShape];
}
