import {Matrix4} from 'three';
import {writeGlb} from '../../../dev/onshape/gltf/writeGlb.js';
import {attachBvh} from '../../../functions/geometry/buildPartGeometry.js';
import {readExportedParts} from '../../../functions/geometry/readExportedParts.js';
import {simplifyPart} from '../../../functions/geometry/simplifyPart.js';
import {
  readGeometryPackage,
  writeGeometryPackage,
} from '../../../functions/shared/geometryPackage.js';
import {engine} from './engine.js';

const DEFAULT_COLOR = [0.6, 0.6, 0.6, 1];

/**
 * Resolves with the PartGeometry of each of `parts` as the phone reads it: exported
 * in the synchronous layout, built and packed by the server.
 */
async function buildGeometries(parts) {
  const bodies = parts.map(({faces, color = DEFAULT_COLOR}, index) => ({
    name: `Part ${index}`,
    partId: `J${index}`,
    faces: faces.map(face => ({material: {color}, ...face})),
  }));
  const partIds = bodies.map(body => body.partId);
  const exportedParts = await readExportedParts(writeGlb(bodies), partIds);
  const entries = parts.map(({detailLevel = 0}, index) => {
    const key = partIds[index];
    const {mesh} = exportedParts.get(key);
    return {
      key,
      detailLevel,
      geometry: attachBvh(simplifyPart(mesh, detailLevel)),
    };
  });
  return readGeometryPackage(writeGeometryPackage(entries)).map(
    part => part.geometry,
  );
}

/** Resolves with a BatchedModel of `parts`: `{faces, partToModelMatrix?, detailLevel?, color?}`. */
export async function buildModel(parts) {
  return engine.createBatchedModel({
    geometries: await buildGeometries(parts),
    geometryIndices: Uint32Array.from(parts.keys()),
    partToModelMatrices: Float32Array.from(
      parts.flatMap(({partToModelMatrix = new Matrix4()}) =>
        partToModelMatrix.clone().transpose().elements.slice(0, 12),
      ),
    ),
  });
}

/** Gives `model` a random pose in the room, and a scale from 1:50 to 5:1. */
export function placeModel(model, random) {
  random.drawPose(5).decompose(model.position, model.quaternion, model.scale);
  model.scale.setScalar(random.drawLogarithmic(0.02, 5));
  model.updateMatrixWorld();
}
