import {MeshoptSimplifier} from 'meshoptimizer';
import {BoxGeometry} from 'three';
import {LAST_SHAPE_PRESERVING_LEVEL} from '../shared/detailLevels.js';
import {VERTEX_STRIDE} from '../shared/geometryPackage.js';
import {MAX_DETAIL_LEVEL} from '../shared/limits.js';
import {encodeMesh} from './buildPartMesh.js';
import {findFirstOccurrences} from './findFirstOccurrences.js';
import {generateNormals} from './generateNormals.js';

const BASE_TOLERANCE_METERS = 0.00001;

// Up to LAST_SHAPE_PRESERVING_LEVEL the tolerance stays below these fractions of
// a part's length and width, so a small part keeps its shape.
const MAX_LENGTH_FRACTION = 0.04;
const MAX_WIDTH_FRACTION = 0.15;

// A smaller saving does not justify losing the exact normals and CAD edges.
const MAX_USEFUL_INDEX_RATIO = 0.9;
const UNUSED_VERTEX = 2 ** 32 - 1;

await MeshoptSimplifier.ready;

// A level is simplified from the latest finer one, which is quicker.
const latestSurfaces = new WeakMap();

function getGridSize({boundsMin, boundsMax, quantizationStep}) {
  return boundsMax.map((max, axis) =>
    Math.round((max - boundsMin[axis]) / quantizationStep),
  );
}

function getGridTolerance(mesh, detailLevel) {
  const [length, width] = getGridSize(mesh).sort((a, b) => b - a);
  const shapeTolerance = Math.min(
    length * MAX_LENGTH_FRACTION,
    width * MAX_WIDTH_FRACTION,
  );
  return Math.min(
    (BASE_TOLERANCE_METERS * 2 ** detailLevel) / mesh.quantizationStep,
    shapeTolerance *
      2 ** Math.max(detailLevel - LAST_SHAPE_PRESERVING_LEVEL, 0),
  );
}

function removeUnusedVertices({positions, colors}, indices) {
  const [remap, vertexCount] = MeshoptSimplifier.compactMesh(indices);
  const surface = {
    positions: new Float32Array(vertexCount * 3),
    colors: new Uint32Array(vertexCount),
    indices,
  };
  for (let source = 0; source < remap.length; source++) {
    const target = remap[source];
    if (target === UNUSED_VERTEX) {
      continue;
    }
    surface.colors[target] = colors[source];
    for (let axis = 0; axis < 3; axis++) {
      surface.positions[target * 3 + axis] = positions[source * 3 + axis];
    }
  }
  return surface;
}

/** Joins the faces of `mesh` into one surface with seams only between colours. */
function weldFaces({vertexCount, vertices, colorRuns, indices}) {
  const positions = new Float32Array(vertexCount * 3);
  const colors = new Uint32Array(vertexCount);
  const keys = new Uint32Array(vertexCount * 4);
  for (let vertex = 0, run = 0; vertex < vertexCount; vertex++) {
    if (vertex === colorRuns[run]) {
      run += 2;
    }
    colors[vertex] = keys[vertex * 4 + 3] = colorRuns[run + 1];
    for (let axis = 0; axis < 3; axis++) {
      const coordinate = vertices[vertex * VERTEX_STRIDE + axis];
      positions[vertex * 3 + axis] = keys[vertex * 4 + axis] = coordinate;
    }
  }
  const weldedVertices = findFirstOccurrences(keys, 4);
  return removeUnusedVertices(
    {positions, colors},
    new Uint32Array(indices).map(vertex => weldedVertices[vertex]),
  );
}

function createBoxSurface(mesh) {
  const size = getGridSize(mesh);
  const box = new BoxGeometry(...size).translate(...size.map(side => side / 2));
  const {array: positions, count} = box.getAttribute('position');
  return {
    positions,
    colors: new Uint32Array(count).fill(mesh.colorRuns[1]),
    indices: new Uint32Array(box.index.array),
  };
}

function simplifySurface(mesh, surface, detailLevel) {
  if (detailLevel === MAX_DETAIL_LEVEL) {
    return createBoxSurface(mesh);
  }
  const tolerance = getGridTolerance(mesh, detailLevel);
  if (tolerance === surface.tolerance) {
    return surface;
  }

  const {indices, positions} = surface;
  const [simplifiedIndices] =
    detailLevel <= LAST_SHAPE_PRESERVING_LEVEL
      ? MeshoptSimplifier.simplify(indices, positions, 3, 0, tolerance, [
          'ErrorAbsolute',
          'Prune',
        ])
      : MeshoptSimplifier.simplifySloppy(
          indices,
          positions,
          3,
          null,
          0,
          tolerance / Math.max(...getGridSize(mesh), 1),
        );
  // No part is ever left out.
  if (simplifiedIndices.length === 0) {
    return surface;
  }
  return {...removeUnusedVertices(surface, simplifiedIndices), tolerance};
}

/** Returns the simplified surface, or null where the full mesh serves. */
function findSimplifiedSurface(mesh, detailLevel) {
  if (detailLevel === 0 || mesh.triangleCount === 0) {
    return null;
  }
  const latest = latestSurfaces.get(mesh);
  const start =
    latest && latest.level <= detailLevel
      ? latest
      : {surface: weldFaces(mesh), level: 0};
  const surface =
    start.level === detailLevel
      ? start.surface
      : simplifySurface(mesh, start.surface, detailLevel);
  latestSurfaces.set(mesh, {surface, level: detailLevel});
  const indexRatio = surface.indices.length / mesh.indices.length;
  return indexRatio <= MAX_USEFUL_INDEX_RATIO ? surface : null;
}

export function countTriangles(mesh, detailLevel) {
  return (findSimplifiedSurface(mesh, detailLevel) ?? mesh).indices.length / 3;
}

/**
 * Returns a part mesh at `detailLevel`. Level 0 is `mesh` itself, level 1 has a
 * tolerance of 0.02 mm, each further level doubles it, and the last is a box.
 */
export function simplifyPart(mesh, detailLevel) {
  const surface = findSimplifiedSurface(mesh, detailLevel);
  if (!surface) {
    return mesh;
  }
  const gridPositions = new Uint16Array(surface.positions);
  const surfaces = [generateNormals({...surface, gridPositions})];
  const simplified = encodeMesh(surfaces, [], mesh).mesh;
  // Simplification widens the cracks of a solid, which remains a solid.
  const isClosed =
    simplified.isClosed ||
    (mesh.isClosed && detailLevel <= LAST_SHAPE_PRESERVING_LEVEL);
  return {...mesh, ...simplified, isClosed};
}
