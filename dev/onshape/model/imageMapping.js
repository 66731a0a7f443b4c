import {Vector3} from 'three';

const TOLERANCE_METERS = 1e-6;

// A mapping puts an image on a plane or, when it has a `radius`, on a cylinder:
// `{image, origin, xAxis, zAxis, width, height, radius?}`, in metres. The image
// is centred on `origin` of a plane, and on the `xAxis` side of a cylinder.

export function getMappingAxes({xAxis, zAxis}) {
  const x = new Vector3(...xAxis);
  const z = new Vector3(...zAxis);
  return [x, z.clone().cross(x), z];
}

function convertToMappingFrame(mapping, coordinates, origin = [0, 0, 0]) {
  const axes = getMappingAxes(mapping);
  return Array.from({length: coordinates.length / 3}, (_, index) => {
    const offset = new Vector3()
      .fromArray(coordinates, index * 3)
      .sub(new Vector3(...origin));
    return axes.map(axis => axis.dot(offset));
  });
}

/** Returns whether `face` lies on the plane or cylinder of `mapping`. */
export function isMappedFace(mapping, face) {
  const points = convertToMappingFrame(mapping, face.positions, mapping.origin);
  if (!mapping.radius) {
    return points.every(([, , z]) => Math.abs(z) < TOLERANCE_METERS);
  }
  // The vertices of a flat end cap also lie on the cylinder.
  return (
    face.surfaceType === 'CYLINDER' &&
    points.every(
      ([x, y]) =>
        Math.abs(Math.hypot(x, y) - mapping.radius) < TOLERANCE_METERS,
    )
  );
}

/** Returns glTF texture coordinates for `face`: v = 0 is the image's top row. */
export function computeUvs(mapping, face) {
  const {origin, radius, width, height} = mapping;
  const points = convertToMappingFrame(mapping, face.positions, origin);
  return Float32Array.from(
    points.flatMap(([x, y, z]) => {
      const [right, up] = radius ? [Math.atan2(y, x) * radius, z] : [x, y];
      return [0.5 + right / width, 0.5 - up / height];
    }),
  );
}
