import {PNG} from 'pngjs';
import {Vector3} from 'three';
import {getCachedBytes} from '../diskCache.js';
import {hashSources} from '../hashSources.js';
import {deriveId} from '../ids.js';
import {
  createFrame,
  downsampleFrame,
  drawEdges,
  drawTriangle,
} from './rasterizer.js';
import {createProjector, shadeSurface} from './studioView.js';

const SOURCE_HASH = hashSources(import.meta.url);
const SAMPLES_PER_AXIS = 3;
const TRIANGLES_MODE = 4;
const VERTEX_BUDGET = 4_000_000;
const FRAME_HEIGHT_PER_EDGE_RADIUS = 700;

async function loadTriangleFaces({shape}) {
  const {faces} = await shape.loadMesh();
  return faces.filter(({mode = TRIANGLES_MODE}) => mode === TRIANGLES_MODE);
}

/** Loads the parts' faces, leaving out the heaviest parts above the budget. */
async function loadMeshes(placedParts) {
  const facesByPart = new Map();
  for (const part of new Set(placedParts.map(placed => placed.part))) {
    facesByPart.set(part, await loadTriangleFaces(part));
  }
  const meshes = placedParts.map(({part, transform}) => {
    const faces = facesByPart.get(part);
    const vertexCount = faces.reduce(
      (sum, {positions}) => sum + positions.length / 3,
      0,
    );
    return {faces, transform, color: part.color, vertexCount};
  });
  let totalVertexCount = 0;
  return meshes
    .sort((first, second) => first.vertexCount - second.vertexCount)
    .filter(({vertexCount}) => {
      totalVertexCount += vertexCount;
      return totalVertexCount - vertexCount < VERTEX_BUDGET;
    });
}

function shadeVertices(mesh, {positions, normals, material}, projectPoint) {
  const point = new Vector3();
  const normal = new Vector3(0, 0, 1);
  return Array.from({length: positions.length / 3}, (_, index) => {
    if (normals) {
      normal.fromArray(normals, index * 3).transformDirection(mesh.transform);
    }
    point.fromArray(positions, index * 3).applyMatrix4(mesh.transform);
    const {x, y, inverseDepth} = projectPoint(point);
    const color = shadeSurface(material?.color ?? mesh.color, normal);
    return {x, y, inverseDepth, color};
  });
}

function drawMeshes(frame, meshes, projectPoint) {
  let faceId = 0;
  for (const mesh of meshes) {
    for (const face of mesh.faces) {
      const vertices = shadeVertices(mesh, face, projectPoint);
      const indices = face.indices ?? [...vertices.keys()];
      faceId++;
      for (let offset = 0; offset + 2 < indices.length; offset += 3) {
        drawTriangle(
          frame,
          vertices[indices[offset]],
          vertices[indices[offset + 1]],
          vertices[indices[offset + 2]],
          faceId,
        );
      }
    }
  }
}

async function renderPng(placedParts, {width, height, fillRatio = 0.9}) {
  const meshes = await loadMeshes(placedParts);
  const frame = createFrame(
    width * SAMPLES_PER_AXIS,
    height * SAMPLES_PER_AXIS,
  );
  drawMeshes(frame, meshes, createProjector(meshes, frame, fillRatio));
  drawEdges(frame, Math.ceil(frame.height / FRAME_HEIGHT_PER_EDGE_RADIUS));
  const data = Buffer.from(downsampleFrame(frame, SAMPLES_PER_AXIS).buffer);
  return PNG.sync.write({width, height, data});
}

/**
 * Returns a transparent, anti-aliased PNG of `placedParts` with their CAD
 * edges. It draws neither decals nor translucency.
 */
export function renderThumbnail(placedParts, options) {
  const key = deriveId(
    SOURCE_HASH,
    options,
    placedParts.map(({part, transform}) => [part.shape, part.color, transform]),
  );
  return getCachedBytes(`${key}.png`, () => renderPng(placedParts, options));
}
