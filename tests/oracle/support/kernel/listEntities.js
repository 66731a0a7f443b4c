import {measureArea} from 'replicad';
import {convertToMeters} from '../../../../dev/onshape/samples/authoring.js';

const readVector = vector => [vector.X(), vector.Y(), vector.Z()];
const readPoint = point => readVector(point).map(convertToMeters);

/** `primitive` is OpenCascade's gp_Pln, gp_Cylinder, gp_Sphere or gp_Circ. */
function readFrame(primitive) {
  const frame = primitive.Position();
  return {
    origin: readPoint(frame.Location()),
    direction: readVector(frame.Direction()),
  };
}

function readRound(type, primitive) {
  const radius = convertToMeters(primitive.Radius());
  return {type, radius, ...readFrame(primitive)};
}

function readSurface({surfaceType, wrapped}) {
  switch (surfaceType) {
    case 'PLANE':
      return {type: 'plane', ...readFrame(wrapped.Plane())};
    case 'CYLINDRE':
      return readRound('cylinder', wrapped.Cylinder());
    case 'SPHERE':
      return readRound('sphere', wrapped.Sphere());
    default:
      return null;
  }
}

function listFaceEntities(face) {
  const entity = readSurface(face.surface);
  return entity ? [{...entity, area: measureArea(face) / 1e6}] : [];
}

function listEdgeEntities({curve}) {
  const [start, end] = [curve.startPoint, curve.endPoint].map(point =>
    readPoint(point.wrapped),
  );
  const vertices = [start, end].map(origin => ({type: 'vertex', origin}));
  if (curve.curveType === 'CIRCLE') {
    return [...vertices, readRound('circle', curve.wrapped.Circle())];
  }
  const delta = end.map((value, axis) => value - start[axis]);
  const length = Math.hypot(...delta);
  const line = {
    type: 'line',
    length,
    origin: start.map((value, axis) => value + delta[axis] / 2),
    direction: delta.map(value => value / length),
  };
  return curve.curveType === 'LINE' ? [...vertices, line] : vertices;
}

/**
 * The exact geometry of a replicad `solid`, in metres: `{type, origin, direction?,
 * radius?, length?, area?}` for each plane, cylinder, sphere, line (with its
 * midpoint as `origin`), circle and vertex.
 */
export function listEntities(solid) {
  return [
    ...solid.faces.flatMap(listFaceEntities),
    ...solid.edges.flatMap(listEdgeEntities),
  ];
}
