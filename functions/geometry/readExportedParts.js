import {Matrix4} from 'three';
import {buildPartMesh} from './buildPartMesh.js';
import {createDecalImage} from './decals/createDecalImage.js';
import {computeVertexNormals, normalizeVectors} from './generateNormals.js';
import {readGltf} from './readGltf.js';
import {readPrimitive} from './readPrimitive.js';
import {reorderTriangles} from './reorderTriangles.js';

/** A part that the CAD system did not export as usable geometry. */
const FAILED_PART = Object.freeze({mesh: null, decals: []});

/**
 * Reads an export of `partIds` into a Map of part id to `{mesh, decals}`. An
 * export of one part needs no ids. In a larger one, a part that no node
 * identifies by id is left out, because names can repeat.
 */
export async function readExportedParts(bytes, partIds) {
  const root = (await readGltf(bytes)).getRoot();
  const scene = root.getDefaultScene() ?? root.listScenes()[0];
  const rootNodes = scene?.listChildren() ?? [];
  const nodesByPartId =
    partIds.length === 1
      ? new Map([[partIds[0], rootNodes]])
      : findPartNodes(rootNodes, new Set(partIds));
  return new Map(
    [...nodesByPartId].map(([partId, nodes]) => [partId, readPart(nodes)]),
  );
}

function findPartNodes(nodes, partIds, nodesByPartId = new Map()) {
  for (const node of nodes) {
    // The synchronous routes write no `entity_type`. An id is a string or a list.
    const {id, entity_type: entityType = 'Body'} =
      node.getExtras().onshape ?? {};
    const partId = entityType === 'Body' ? [id].flat()[0] : null;
    if (partIds.has(partId)) {
      nodesByPartId.set(partId, [...(nodesByPartId.get(partId) ?? []), node]);
    } else {
      findPartNodes(node.listChildren(), partIds, nodesByPartId);
    }
  }
  return nodesByPartId;
}

function readNodePrimitives(node) {
  const matrix = new Matrix4().fromArray(node.getWorldMatrix());
  const ownPrimitives = (node.getMesh()?.listPrimitives() ?? [])
    .map(primitive => readPrimitive(primitive, matrix))
    .filter(primitive => primitive.indices.length > 0);
  return ownPrimitives.concat(node.listChildren().flatMap(readNodePrimitives));
}

function readPart(nodes) {
  try {
    const primitives = nodes.flatMap(readNodePrimitives);
    const faces = primitives
      .filter(primitive => primitive.isFace)
      .map(face => ({...face, indices: reorderTriangles(face.indices)}));
    const curves = primitives.filter(primitive => !primitive.isFace);
    return {
      mesh: buildPartMesh(faces.map(applyTextureAlpha), curves),
      decals: faces.filter(face => face.texture).map(createTextureDecal),
    };
  } catch {
    // Empty or invalid vertex data fails this part and none of the others.
    return FAILED_PART;
  }
}

// A texture with alpha shows what lies behind its face, so the face under the
// decal is transparent. A face whose image is missing stays visible.
function applyTextureAlpha(face) {
  const {texture, color} = face;
  const hasAlpha =
    texture &&
    texture.alphaMode !== 'OPAQUE' &&
    createDecalImage(texture.imageBytes);
  return hasAlpha
    ? {...face, color: color.with(3, 0), vertexColors: null}
    : face;
}

function createTextureDecal({positions, normals, indices, color, texture}) {
  const {imageBytes, ...mapping} = texture;
  return {
    ...mapping,
    image: createDecalImage(imageBytes),
    positions: new Float32Array(positions),
    normals: normalizeVectors(
      normals
        ? new Float32Array(normals)
        : computeVertexNormals(indices, positions),
    ),
    indices,
    color,
  };
}
