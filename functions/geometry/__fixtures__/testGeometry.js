import {Document, NodeIO} from '@gltf-transform/core';
import {KHRTextureTransform} from '@gltf-transform/extensions';
import {BoxGeometry, SphereGeometry, Vector3} from 'three';
import {decodeGeometry} from '../../shared/geometryTransfer.js';
import {MAX_DETAIL_LEVEL, TRIANGLE_BUDGET} from '../../shared/limits.js';
import {buildPartMesh} from '../buildPartMesh.js';

export const RED = [1, 0, 0, 1];

/** A 1 x 1 PNG. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** Converts a three.js geometry to one face primitive. */
export function createFace({attributes, index}, fields) {
  return {
    positions: attributes.position.array,
    normals: attributes.normal.array,
    indices: index.array,
    color: RED,
    ...fields,
  };
}

/** A sphere of about `segmentCount` squared triangles. */
export function createSphereMesh({
  radiusMeters = 0.05,
  segmentCount = 100,
} = {}) {
  return buildPartMesh([
    createFace(
      new SphereGeometry(radiusMeters, segmentCount, segmentCount / 2),
    ),
  ]);
}

export function getVertexPoint(
  {vertices, boundsMin, quantizationStep},
  vertex,
) {
  return new Vector3()
    .fromArray(vertices, vertex * 4)
    .multiplyScalar(quantizationStep)
    .add(new Vector3(...boundsMin));
}

/** Positive when the triangles are counter-clockwise from outside. */
export function computeSignedVolume(mesh) {
  let volume = 0;
  for (let corner = 0; corner < mesh.indices.length; corner += 3) {
    const [a, b, c] = [0, 1, 2].map(offset =>
      getVertexPoint(mesh, mesh.indices[corner + offset]),
    );
    volume += a.dot(b.cross(c)) / 6;
  }
  return volume;
}

function addPartNode(
  document,
  {geometry = new BoxGeometry(0.1, 0.1, 0.1), name = 'Part', editPart},
) {
  const createAccessor = (type, array) =>
    document
      .createAccessor('', document.getRoot().listBuffers()[0])
      .setType(type)
      .setArray(array);
  const material = document.createMaterial();
  const primitive = document
    .createPrimitive()
    .setAttribute(
      'POSITION',
      createAccessor('VEC3', geometry.attributes.position.array),
    )
    .setAttribute(
      'NORMAL',
      createAccessor('VEC3', geometry.attributes.normal.array),
    )
    .setAttribute(
      'TEXCOORD_0',
      createAccessor('VEC2', geometry.attributes.uv.array),
    )
    .setIndices(createAccessor('SCALAR', geometry.index.array))
    .setMaterial(material);
  const node = document
    .createNode(name)
    .setMesh(document.createMesh().addPrimitive(primitive));
  editPart?.({document, node, primitive, material, createAccessor});
  return node;
}

/**
 * Returns a self-contained glTF of `parts`: `{partId?, name?, geometry?,
 * editPart?}`. `editPart` receives the part's glTF-Transform properties.
 */
export async function createExportBytes(parts) {
  const document = new Document();
  document.createBuffer();
  const scene = document.createScene();
  parts.forEach(part => scene.addChild(addPartNode(document, part)));

  const {json, resources} = await new NodeIO()
    .registerExtensions([KHRTextureTransform])
    .writeJSON(document);
  for (const resource of [...json.buffers, ...(json.images ?? [])]) {
    resource.uri = `data:application/octet-stream;base64,${Buffer.from(resources[resource.uri]).toString('base64')}`;
  }
  parts.forEach(({partId}, index) => {
    json.nodes[index].extensions = {
      PTC_onshape_metadata: {id: partId && [partId]},
    };
  });
  return Buffer.from(JSON.stringify(json));
}

export function createStudio(fields) {
  return {
    documentId: 'd'.repeat(24),
    versionId: null,
    microversionId: 'a'.repeat(24),
    elementId: 'e'.repeat(24),
    configuration: '',
    linkDocumentId: null,
    studioKey: '01',
    ...fields,
  };
}

/** The budget of a model's first request. */
export function createBudget({triangleShare = TRIANGLE_BUDGET} = {}) {
  return {
    triangleShare,
    triangleAllowances: Array(MAX_DETAIL_LEVEL + 1).fill(TRIANGLE_BUDGET),
  };
}

/** Returns the PartGeometry of an entry in a getGeometry response. */
export function decodeEntry({geometry}) {
  const steps = decodeGeometry(geometry);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
