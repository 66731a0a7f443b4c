import {Box3, Vector3} from 'three';
import {deriveId} from '../ids.js';
import {getElementId, getElementMicroversionId} from '../model/elements.js';
import {getMappingAxes, isMappedFace} from '../model/imageMapping.js';
import {loadFaces} from '../model/loadFaces.js';
import {resolveTarget, selectParts} from './resolveTarget.js';

function formatVector({x, y, z}) {
  return {btType: 'BTVector3d-389', x, y, z};
}

/** Maps metres to u and v in 0..1, where v = 1 is the top edge of the image. */
function formatUvTransform({width, height}) {
  return {
    btType: 'BTMatrix3x3-340',
    ...{m00: 1 / width, m01: 0, m02: 0.5},
    ...{m10: 0, m11: 1 / height, m12: 0.5},
    ...{m20: 0, m21: 0, m22: 1},
  };
}

function formatProjection(mapping) {
  const [xAxis, yAxis, zAxis] = getMappingAxes(mapping).map(formatVector);
  const system = {
    btType: 'BTCoordinateSystem-387',
    origin: formatVector(new Vector3(...mapping.origin)),
    xAxis,
    yAxis,
    zAxis,
  };
  const {radius} = mapping;
  return radius
    ? {btType: 'BTCylindricalImageMapping-1640', cylinderSystem: system, radius}
    : {btType: 'BTPlanarImageMapping-4398', planeSystem: system};
}

function formatDecal(document, face, mapping) {
  const elementId = getElementId(document, mapping.image.name);
  return {
    btType: 'BTDecal-2404',
    // Onshape writes the literal word "workspaceId" here.
    imageSourceId: `/d/${document.id}/w/workspaceId/e/${elementId}/em/${deriveId(elementId, null)}`,
    mappings: [
      {
        ...formatProjection(mapping),
        deterministicIds: [face.id],
        uvTransform: formatUvTransform(mapping),
      },
    ],
  };
}

function formatFaceGeometry({positions, surfaceType = 'OTHER'}) {
  const {min, max} = new Box3().setFromArray(positions);
  return {
    surface: {btType: 'BTSurfaceDescription-1564', type: surfaceType},
    box: {
      btType: 'BTBoundingBox-1052',
      minCorner: formatVector(min),
      maxCorner: formatVector(max),
      valid: true,
    },
  };
}

async function formatBody({document}, part, query) {
  const faces = await loadFaces(part);
  return {
    btType: 'BTExportModelBody-1272',
    id: part.partId,
    type: part.bodyType.toUpperCase(),
    faces: faces.map(face => ({
      btType: 'BTExportModelFace-1363',
      id: face.id,
      ...(query.includeGeometricData !== 'false' && formatFaceGeometry(face)),
      decalIdToDecal: Object.fromEntries(
        part.decals
          .filter(mapping => isMappedFace(mapping, face))
          .map(mapping => [
            `F${deriveId(mapping)}`,
            formatDecal(document, face, mapping),
          ]),
      ),
    })),
  };
}

export async function getBodyDetails(call) {
  const {query} = call;
  const target = resolveTarget(call, {type: 'PARTSTUDIO'});
  const parts = selectParts(target, query.partIds).filter(
    ({bodyType}) =>
      bodyType !== 'composite' || query.includeCompositeParts === 'true',
  );
  return {
    btType: 'BTExportModelBodiesResponse-734',
    errorEnum: 'NO_ERROR',
    microversionId: {
      btType: 'BTMicroversionId-366',
      theId: getElementMicroversionId(target),
    },
    bodies: await Promise.all(
      parts.map(part => formatBody(target, part, query)),
    ),
  };
}
