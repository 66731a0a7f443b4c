import {Box2, Box3, Matrix4, Vector2, Vector3} from 'three';

const UP = new Vector3(0, 0, 1);
const VIEW_DIRECTION = new Vector3(0.62, -1, 0.62).normalize();
const KEY_LIGHT = new Vector3(-0.2, -0.62, 0.8).normalize();
const HIGHLIGHT_NORMAL = KEY_LIGHT.clone().add(VIEW_DIRECTION).normalize();
const DISTANCE_IN_DIAGONALS = 1.7;
const MAX_FITTED_VERTICES_PER_FACE = 64;

/** Returns the 0..255 RGB of a satin surface. Both sides are lit alike. */
export function shadeSurface(color, normal) {
  const facing = normal.dot(VIEW_DIRECTION);
  // Perspective shows some faces that point slightly away from VIEW_DIRECTION.
  const side = facing < -0.3 ? -1 : 1;
  const key = Math.max(0, side * normal.dot(KEY_LIGHT));
  const highlight = Math.max(0, side * normal.dot(HIGHLIGHT_NORMAL)) ** 24;
  const brightness = 0.52 + 0.44 * key + 0.22 * Math.abs(facing);
  return [0, 1, 2].map(
    channel => 255 * (color[channel] * brightness + 0.16 * highlight),
  );
}

function visitSampledPoints(meshes, visitPoint) {
  const point = new Vector3();
  for (const {faces, transform} of meshes) {
    for (const {positions} of faces) {
      const step = Math.ceil(
        positions.length / 3 / MAX_FITTED_VERTICES_PER_FACE,
      );
      for (let offset = 0; offset < positions.length; offset += 3 * step) {
        visitPoint(point.fromArray(positions, offset).applyMatrix4(transform));
      }
    }
  }
}

function createModelToViewMatrix(meshes) {
  const bounds = new Box3();
  visitSampledPoints(meshes, point => bounds.expandByPoint(point));
  const center = bounds.getCenter(new Vector3());
  const distance = DISTANCE_IN_DIAGONALS * bounds.min.distanceTo(bounds.max);
  const eye = center.clone().addScaledVector(VIEW_DIRECTION, distance);
  return new Matrix4().lookAt(eye, center, UP).setPosition(eye).invert();
}

/**
 * Returns a function from a model point, which it overwrites, to
 * `{x, y, inverseDepth}` in a three-quarter view where `meshes` are centred
 * and span `fillRatio` of the frame.
 */
export function createProjector(meshes, {width, height}, fillRatio) {
  const modelToView = createModelToViewMatrix(meshes);
  function projectToImagePlane(point) {
    const {x, y, z} = point.applyMatrix4(modelToView);
    return point.set(x / -z, y / z, 1 / -z);
  }

  const extent = new Box2();
  visitSampledPoints(meshes, point =>
    extent.expandByPoint(projectToImagePlane(point)),
  );
  const center = extent.getCenter(new Vector2());
  const size = extent.getSize(new Vector2());
  const scale = fillRatio * Math.min(width / size.x, height / size.y);

  return function projectPoint(point) {
    const {x, y, z} = projectToImagePlane(point);
    return {
      x: width / 2 + (x - center.x) * scale,
      y: height / 2 + (y - center.y) * scale,
      inverseDepth: z,
    };
  };
}
