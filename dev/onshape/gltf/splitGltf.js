import {Matrix4, Vector3} from 'three';
import {deriveId, removeInstanceCounter} from '../ids.js';
import {defineAssembly, defineStudio} from '../samples/authoring.js';
import {readFace, readMaterial} from './readFace.js';

const OCCURRENCE_PREFIX = 'occurrence of ';
const PARTS_PER_STUDIO = 16;
const DEFAULT_MATERIAL = {color: [1, 1, 1, 1]};

function getWorldMatrix(node) {
  return new Matrix4().fromArray(node.getWorldMatrix());
}

/**
 * Returns `matrix` without scale and shear (Gram-Schmidt), as an occurrence has
 * neither. A reflection stays, so that mirrored instances reach the app.
 */
function removeScale(matrix) {
  const axes = [new Vector3(), new Vector3(), new Vector3()];
  matrix.extractBasis(...axes);
  axes.forEach((axis, index) => {
    axes.slice(0, index).forEach(previous => axis.projectOnPlane(previous));
    axis.normalize();
  });
  return new Matrix4().makeBasis(...axes).copyPosition(matrix);
}

function listMeshNodes(node) {
  const descendants = node.listChildren().flatMap(listMeshNodes);
  return node.getMesh() ? [node, ...descendants] : descendants;
}

/** Returns how many levels of nodes with a CAD id there are, from `node` down. */
function countIdLevels(node) {
  const ownCount = node.getExtras().metadata?.id ? 1 : 0;
  return ownCount + Math.max(0, ...node.listChildren().map(countIdLevels));
}

/**
 * Returns whether every mesh below `node` belongs to one part. Without
 * `entity_type`, the two lowest levels of ids are a body and its faces (older
 * exports) or an occurrence and its body (synchronous exports).
 */
function isSinglePart(node) {
  const name = removeInstanceCounter(node.getName());
  const {id, entity_type: entityType} = node.getExtras().metadata ?? {};
  if (name.startsWith(OCCURRENCE_PREFIX) || entityType === 'Body') {
    return true;
  }
  if (!id || entityType) {
    return false;
  }
  const [child, ...otherChildren] = node.listChildren();
  return (
    countIdLevels(node) <= 2 ||
    (otherChildren.length === 0 &&
      child.getName() === name &&
      isSinglePart(child))
  );
}

function readPart(split, {key, name, placedMeshes}) {
  const faces = placedMeshes.flatMap(({mesh, matrix}) =>
    mesh.listPrimitives().map(primitive => {
      const material = split.materials.get(primitive.getMaterial());
      return readFace(primitive, matrix, material ?? DEFAULT_MATERIAL);
    }),
  );
  const shape = {key, loadMesh: async () => ({faces})};
  return {key, name, shape, color: faces[0].material.color};
}

function getStudioName(partIndex) {
  return `Part Studio ${Math.floor(partIndex / PARTS_PER_STUDIO) + 1}`;
}

/** Returns an instance of the part that `meshNodes` form, adding the part once. */
function createPartInstance(split, name, meshNodes) {
  const transform = removeScale(getWorldMatrix(meshNodes[0]));
  const worldToPart = transform.clone().invert();
  const placedMeshes = meshNodes.map(node => ({
    mesh: node.getMesh(),
    matrix: getWorldMatrix(node).premultiply(worldToPart),
  }));
  const key = deriveId(
    split.sourceId,
    placedMeshes.map(({mesh, matrix}) => [
      split.meshIndices.get(mesh),
      matrix.elements.map(value => Math.round(value * 1e5)),
    ]),
  );
  if (!split.parts.has(key)) {
    const studioName = getStudioName(split.parts.size);
    const part = readPart(split, {key, name, placedMeshes});
    split.parts.set(key, {...part, studioName});
  }
  const elementName = split.parts.get(key).studioName;
  return {name, elementName, partKey: key, transform};
}

/** Returns the instances for `node`. Parts carry their world transform. */
function createInstances(split, node) {
  const name = removeInstanceCounter(node.getName());
  const meshNodes = listMeshNodes(node);
  if (meshNodes.length === 0) {
    return [];
  }
  if (isSinglePart(node)) {
    const partName = name.replace(OCCURRENCE_PREFIX, '') || 'Part';
    return [createPartInstance(split, partName, meshNodes)];
  }
  const children = node
    .listChildren()
    .flatMap(child => createInstances(split, child));
  if (node.getMesh()) {
    const partName = name || node.getMesh().getName() || 'Part';
    return [createPartInstance(split, partName, [node]), ...children];
  }
  if (!name || node === split.soleRootNode) {
    return children;
  }
  const elementName = `Subassembly ${split.subAssemblies.length + 1}`;
  split.subAssemblies.push(defineAssembly(elementName, () => children));
  return [{name, elementName}];
}

/**
 * Splits a glTF-Transform document into a design: an assembly called `name`,
 * its sub-assemblies, and Part Studios that keep every primitive as a face.
 * `sourceId` identifies the file's content in cache keys.
 */
export function splitGltf(document, {name, sourceId}) {
  const root = document.getRoot();
  const scene = root.getDefaultScene() ?? root.listScenes()[0];
  const rootNodes = scene?.listChildren() ?? [];
  const split = {
    sourceId,
    soleRootNode: rootNodes.length === 1 ? rootNodes[0] : null,
    meshIndices: new Map(root.listMeshes().map((mesh, index) => [mesh, index])),
    materials: new Map(
      root.listMaterials().map(material => [material, readMaterial(material)]),
    ),
    parts: new Map(),
    subAssemblies: [],
  };
  const instances = rootNodes.flatMap(node => createInstances(split, node));

  const parts = [...split.parts.values()];
  const studios = [];
  for (let start = 0; start < parts.length; start += PARTS_PER_STUDIO) {
    const studioParts = parts.slice(start, start + PARTS_PER_STUDIO);
    studios.push(defineStudio(getStudioName(start), () => studioParts));
  }
  const mainAssembly = defineAssembly(name, () => instances);
  return {name, elements: [mainAssembly, ...split.subAssemblies, ...studios]};
}
