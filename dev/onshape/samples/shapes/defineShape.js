import {deserialize, serialize} from 'node:v8';
import {measureVolume, setOC} from 'replicad';
import loadOpenCascade from 'replicad-opencascadejs';
import {getCachedBytes} from '../../diskCache.js';
import {hashSources} from '../../hashSources.js';
import {deriveId} from '../../ids.js';
import {convertToMeters} from '../authoring.js';

const SOURCE_HASH = hashSources(import.meta.url);
const SURFACE_TYPES = {PLANE: 'PLANE', CYLINDRE: 'CYLINDER', CONE: 'CONE'};

// `tolerance` is in millimetres and `angularTolerance` in radians.
const FINE_MESH = {tolerance: 0.1, angularTolerance: Math.PI / 12};
export const COARSE_MESH = {tolerance: 1, angularTolerance: Math.PI / 4};

const ORIGIN = [0, 0, 0];

let kernelLoading;

/** Copies one face out of replicad's mesh, where its vertices are contiguous. */
function extractFace(mesh, {start, count}, geometryType) {
  const indices = mesh.triangles.slice(start, start + count);
  const firstVertex = Math.min(...indices);
  const range = [firstVertex * 3, (Math.max(...indices) + 1) * 3];
  return {
    surfaceType: SURFACE_TYPES[geometryType],
    positions: Float32Array.from(
      mesh.vertices.slice(...range),
      convertToMeters,
    ),
    normals: Float32Array.from(mesh.normals.slice(...range)),
    indices: Uint32Array.from(indices, index => index - firstVertex),
  };
}

/** Resolves once replicad can build solids. */
export function loadKernel() {
  return (kernelLoading ??= loadOpenCascade().then(setOC));
}

async function buildMesh(buildSolid, dimensions, meshOptions) {
  await loadKernel();
  const solid = buildSolid(dimensions).translate(dimensions.origin ?? ORIGIN);
  return meshSolid(solid, meshOptions);
}

/** Tessellates a replicad `solid` in millimetres into faces in metres. */
export function meshSolid(solid, meshOptions) {
  const mesh = solid.mesh(meshOptions);
  const geometryTypes = new Map(
    solid.faces.map(face => [face.hashCode, face.geomType]),
  );
  return {
    volumeCubicMeters: measureVolume(solid) / 1e9,
    faces: mesh.faceGroups.map(group =>
      extractFace(mesh, group, geometryTypes.get(group.faceId)),
    ),
  };
}

/**
 * Describes the replicad solid `buildSolid(dimensions)`, in millimetres. The
 * kernel runs only when `loadMesh` misses the disk cache. `dimensions.origin`
 * moves the solid within its Part Studio; an assembly positions that point.
 */
export function defineShape(buildSolid, dimensions, meshOptions = FINE_MESH) {
  const key = deriveId(SOURCE_HASH, buildSolid.name, dimensions, meshOptions);
  async function loadMesh() {
    const bytes = await getCachedBytes(`${key}.mesh`, async () =>
      serialize(await buildMesh(buildSolid, dimensions, meshOptions)),
    );
    return deserialize(bytes);
  }
  const originMeters = (dimensions.origin ?? ORIGIN).map(convertToMeters);
  return {key, originMeters, loadMesh};
}
