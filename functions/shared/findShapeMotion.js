import {Matrix3, Matrix4, Quaternion, Vector3} from 'three';
import {FACE_SHAPE_STRIDE, FACE_SHAPE_UNIT_METERS} from './geometryPackage.js';

// Above the effect of another tessellation, and below a 0.25 mm radius change.
const TOLERANCE_METERS = 0.0001;
const AREA_ROOT_TOLERANCE_RATIO = 0.001;
// A face nearer than this to the centroid or to an axis gives no direction.
const MIN_ANCHOR_DISTANCE_METERS = 0.0005;
// A quarter turn of one elongated face changes `faceOrientations` by up to 1.
const ORIENTATION_TOLERANCE = 0.05;
const ORIENTATION_TOLERANCE_PER_FACE = 0.002;

function listFaces({faceShapes}) {
  const values = Array.from(
    faceShapes,
    value => value * FACE_SHAPE_UNIT_METERS,
  );
  const faces = [];
  for (let start = 0; start < values.length; start += FACE_SHAPE_STRIDE) {
    const offset = new Vector3().fromArray(values, start);
    faces.push({
      offset,
      distance: offset.length(),
      radius: values[start + 3],
      areaRoot: values[start + 4],
    });
  }
  return faces.sort((a, b) => b.distance - a.distance);
}

/** For each of `previousFaces`, the `nextFaces` of equal size and distance. */
function listCounterparts(previousFaces, nextFaces) {
  let start = 0;
  let end = 0;
  return previousFaces.map(({offset, distance, radius, areaRoot}) => {
    while (nextFaces[start]?.distance > distance + TOLERANCE_METERS) {
      start++;
    }
    while (nextFaces[end]?.distance >= distance - TOLERANCE_METERS) {
      end++;
    }
    const targets = nextFaces
      .slice(start, end)
      .filter(
        face =>
          Math.abs(face.radius - radius) <= TOLERANCE_METERS &&
          Math.abs(face.areaRoot - areaRoot) <=
            TOLERANCE_METERS + areaRoot * AREA_ROOT_TOLERANCE_RATIO,
      );
    return {offset, targets: targets.map(face => face.offset)};
  });
}

/** Returns the face with the largest `getDistance`, or else a principal axis. */
function findAnchor(faces, axes, getDistance) {
  const findFarthest = anchors =>
    anchors.reduce((farthest, anchor) =>
      getDistance(anchor.offset) > getDistance(farthest.offset)
        ? anchor
        : farthest,
    );
  const face = findFarthest(faces);
  return getDistance(face.offset) >= MIN_ANCHOR_DISTANCE_METERS
    ? face
    : findFarthest(axes);
}

function createFrame(first, second) {
  const x = first.clone().normalize();
  const z = x.clone().cross(second).normalize();
  return new Matrix4().makeBasis(x, z.clone().cross(x), z);
}

/** The smallest rotation that takes one direction to another. */
function createTurn(from, to) {
  return new Matrix4().makeRotationFromQuaternion(
    new Quaternion().setFromUnitVectors(
      from.clone().normalize(),
      to.clone().normalize(),
    ),
  );
}

/** Yields each rotation that maps two anchors to targets. */
function* listAnchorRotations(faces, [previous, next], preferredRotation) {
  const axes = previous.principalAxes.map((axis, index) => {
    const target = new Vector3(...next.principalAxes[index]);
    return {
      offset: new Vector3(...axis),
      targets: [target, target.clone().negate()],
    };
  });
  const first = findAnchor(faces, axes, offset => offset.length());
  const second = findAnchor(faces, axes, offset =>
    offset.clone().projectOnPlane(first.offset).length(),
  );
  const span = first.offset.distanceTo(second.offset);
  const inverseFrame = createFrame(first.offset, second.offset).transpose();
  const preferredOffset = first.offset.clone().applyMatrix4(preferredRotation);
  for (const firstTarget of first.targets) {
    // A round part fits at any angle about its axis, and this adds none.
    yield createTurn(preferredOffset, firstTarget).multiply(preferredRotation);
    for (const secondTarget of second.targets) {
      const targetSpan = firstTarget.distanceTo(secondTarget);
      if (Math.abs(targetSpan - span) <= 2 * TOLERANCE_METERS) {
        yield createFrame(firstTarget, secondTarget).multiply(inverseFrame);
      }
    }
  }
}

/** Yields `preferredRotation`, then the other candidates by their angle from it. */
function* listRotations(faces, signatures, preferredRotation) {
  yield preferredRotation.clone();
  const getAlignment = ({elements}) =>
    elements.reduce(
      (sum, value, index) => sum + value * preferredRotation.elements[index],
      0,
    );
  yield* Array.from(
    listAnchorRotations(faces, signatures, preferredRotation),
  ).sort((a, b) => getAlignment(b) - getAlignment(a));
}

function areFacesAligned(faces, rotation) {
  const point = new Vector3();
  return faces.every(({offset, targets}) => {
    point.copy(offset).applyMatrix4(rotation);
    return targets.some(target => target.distanceTo(point) <= TOLERANCE_METERS);
  });
}

function areMomentsAligned(previous, next, rotation) {
  return previous.principalAxes.every((axis, axisIndex) => {
    const direction = new Vector3(...axis).applyMatrix4(rotation);
    const nextMoment = next.principalAxes.reduce(
      (total, nextAxis, index) =>
        total +
        next.principalMoments[index] *
          direction.dot(new Vector3(...nextAxis)) ** 2,
      0,
    );
    const previousMoment = previous.principalMoments[axisIndex];
    return (
      Math.abs(Math.sqrt(nextMoment) - Math.sqrt(previousMoment)) <=
      TOLERANCE_METERS
    );
  });
}

function areOrientationsAligned(previous, next, rotation) {
  const faceCount = previous.faceShapes.length / FACE_SHAPE_STRIDE;
  const tolerance =
    ORIENTATION_TOLERANCE + faceCount * ORIENTATION_TOLERANCE_PER_FACE;
  const basis = new Matrix3().setFromMatrix4(rotation);
  const {elements} = new Matrix3()
    .fromArray(previous.faceOrientations)
    .premultiply(basis)
    .multiply(basis.clone().transpose());
  return elements.every(
    (value, index) =>
      Math.abs(value - next.faceOrientations[index]) <= tolerance,
  );
}

/**
 * Compares two shape signatures. Returns the rigid Matrix4 that takes the
 * `previous` shape to the `next` in the part's frame, or null if any face
 * differs by more than 0.1 mm or has turned. A mirror image is another shape. Of the
 * motions that fit a symmetric part, it returns the one nearest to `preferredRotation`.
 */
export function findShapeMotion(
  previous,
  next,
  preferredRotation = new Matrix4(),
) {
  if (previous.faceShapes.length !== next.faceShapes.length) {
    return null;
  }
  const faces = listCounterparts(listFaces(previous), listFaces(next));
  if (faces.some(face => face.targets.length === 0)) {
    return null;
  }
  for (const rotation of listRotations(
    faces,
    [previous, next],
    preferredRotation,
  )) {
    if (
      areMomentsAligned(previous, next, rotation) &&
      areOrientationsAligned(previous, next, rotation) &&
      areFacesAligned(faces, rotation)
    ) {
      const centroid = new Vector3(...previous.centroid).applyMatrix4(rotation);
      return rotation.setPosition(new Vector3(...next.centroid).sub(centroid));
    }
  }
  return null;
}
