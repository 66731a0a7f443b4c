import {Matrix4, Quaternion, Vector3} from 'three';
import {createGrayImage, sampleImage} from './grayImage';
import {matchTemplate} from './matchTemplate';
import {SURFACES} from './roomLayout';

export const TEMPLATE_SIZE_PIXELS = 48;
const MIN_CORRELATION = 0.8;
// As on a phone, a target that is small in the frame is not recognised.
const MAX_DISTANCE_IN_TARGET_WIDTHS = 6;

/** Warps the frame onto one surface's plane and searches that for the template. */
function matchOnSurface(surface, {frame, camera, template, widthMeters}) {
  const [center, right, up, normal] = [
    surface.center,
    surface.right,
    surface.up,
    surface.normal,
  ].map(vector => new Vector3(...vector));
  const cameraHeight = camera.position.clone().sub(center).dot(normal);
  const gridCenter = camera.position
    .clone()
    .addScaledVector(normal, -cameraHeight);
  const gridSize = 2 * MAX_DISTANCE_IN_TARGET_WIDTHS * TEMPLATE_SIZE_PIXELS;
  const pixelMeters = widthMeters / TEMPLATE_SIZE_PIXELS;
  const point = new Vector3();
  const getRoomPoint = (x, y) =>
    point
      .copy(gridCenter)
      .addScaledVector(right, (x - gridSize / 2) * pixelMeters)
      .addScaledVector(up, (gridSize / 2 - y) * pixelMeters);

  const surfaceImage = createGrayImage(gridSize, gridSize, (column, row) => {
    const {x, y, z} = getRoomPoint(column + 0.5, row + 0.5).project(camera);
    if (Math.abs(z) > 1) {
      return NaN;
    }
    return sampleImage(
      frame,
      ((1 + x) / 2) * frame.width,
      ((1 - y) / 2) * frame.height,
    );
  });
  const match = matchTemplate(surfaceImage, template);
  if (!match) {
    return null;
  }

  const targetRight = right.clone().applyAxisAngle(normal, -match.angle);
  const basis = new Matrix4().makeBasis(
    targetRight,
    normal,
    targetRight.clone().cross(normal),
  );
  return {
    correlation: match.correlation,
    position: getRoomPoint(match.x, match.y),
    quaternion: new Quaternion().setFromRotationMatrix(basis),
  };
}

/**
 * Looks for a photo (`template`, `widthMeters` wide) in the gray `frame` that
 * `camera` sees. Returns its room-frame pose, with +X right, +Y out of the image
 * and +Z toward its bottom edge, or null.
 */
export function findImageTarget(search) {
  const [bestMatch = null] = Object.values(SURFACES)
    .map(surface => matchOnSurface(surface, search))
    .filter(match => match?.correlation >= MIN_CORRELATION)
    .sort((first, second) => second.correlation - first.correlation);
  return bestMatch;
}
