import {Box3} from 'three';
import {joinFaces} from './joinFaces.js';

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const GLB_HEADER_BYTES = 12;
const CHUNK_TYPES = {json: 0x4e4f534a, binary: 0x004e4942};
const COMPONENT_TYPES = {float32: 5126, uint32: 5125};
const METADATA_EXTENSION = 'PTC_onshape_metadata';
const TRANSFORM_EXTENSION = 'KHR_texture_transform';

function padToWord(bytes, fillByte = 0) {
  return Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, fillByte)]);
}

function encodeWords(...words) {
  return Buffer.from(Uint32Array.from(words).buffer);
}

function encodeChunk(type, bytes) {
  return bytes.length > 0 ? [encodeWords(bytes.length, type), bytes] : [];
}

/** Appends `item` to a top-level glTF array and returns its index. */
function addItem({json}, arrayName, item) {
  json[arrayName] ??= [];
  return json[arrayName].push(item) - 1;
}

function addBufferView(file, {buffer, byteOffset, byteLength}) {
  const bytes = padToWord(Buffer.from(buffer, byteOffset, byteLength));
  const view = {buffer: 0, byteOffset: file.byteLength, byteLength};
  file.binaryChunks.push(bytes);
  file.byteLength += bytes.length;
  return addItem(file, 'bufferViews', view);
}

function addAccessor(file, array, itemSize, fields) {
  if (!array) {
    return undefined;
  }
  return addItem(file, 'accessors', {
    bufferView: addBufferView(file, array),
    componentType: COMPONENT_TYPES.float32,
    count: array.length / itemSize,
    type: itemSize === 1 ? 'SCALAR' : `VEC${itemSize}`,
    ...fields,
  });
}

function addTexture(file, {bytes, mimeType, wrapS, wrapT, transform}) {
  if (!file.imageIndices.has(bytes)) {
    const image = {bufferView: addBufferView(file, bytes), mimeType};
    file.imageIndices.set(bytes, addItem(file, 'images', image));
  }
  const index = addItem(file, 'textures', {
    source: file.imageIndices.get(bytes),
    sampler: addItem(file, 'samplers', {wrapS, wrapT}),
  });
  if (!transform) {
    return {index};
  }
  file.extensionNames.add(TRANSFORM_EXTENSION);
  return {index, extensions: {[TRANSFORM_EXTENSION]: transform}};
}

function addMaterial(file, material, isComposite) {
  const {color, texture, alphaMode = 'OPAQUE', alphaCutoff} = material;
  return addItem(file, 'materials', {
    // No recorded export has a texture, so a textured face keeps its own value.
    doubleSided: texture ? (material.doubleSided ?? false) : isComposite,
    alphaMode,
    alphaCutoff,
    pbrMetallicRoughness: {
      // Onshape writes sRGB values here and omits the factor for white.
      baseColorFactor: color.every(value => value === 1) ? undefined : color,
      baseColorTexture: texture && addTexture(file, texture),
      metallicFactor: 0,
    },
  });
}

function createPrimitive(file, face, isComposite) {
  const {min, max} = new Box3().setFromArray(face.positions);
  const bounds = {min: min.toArray(), max: max.toArray()};
  return {
    mode: face.mode,
    attributes: {
      POSITION: addAccessor(file, face.positions, 3, bounds),
      NORMAL: addAccessor(file, face.normals, 3),
      TEXCOORD_0: face.material.texture && addAccessor(file, face.uvs, 2),
      COLOR_0: addAccessor(file, face.colors?.values, face.colors?.itemSize),
    },
    indices: addAccessor(file, face.indices, 1, {
      componentType: COMPONENT_TYPES.uint32,
    }),
    material: addMaterial(file, face.material, isComposite),
  };
}

function addNode(file, {name, id, constituents, faces, children}) {
  const primitives = faces?.map(face =>
    createPrimitive(file, face, Boolean(constituents)),
  );
  return addItem(file, 'nodes', {
    name,
    children,
    mesh: primitives && addItem(file, 'meshes', {primitives}),
    extensions: {[METADATA_EXTENSION]: {constituents, id}},
  });
}

function addBody(file, {name, partId, constituents, faces}, hasFaceNodes) {
  const body = {name, id: partId && [partId], constituents};
  if (!hasFaceNodes) {
    return addNode(file, {...body, faces: joinFaces(faces)});
  }
  const children = faces.map(face =>
    addNode(file, {id: [face.id], faces: [face]}),
  );
  return addNode(file, {...body, children});
}

/**
 * Writes `bodies` (`{name, partId?, constituents?, faces}`) as Onshape's
 * synchronous route exports a Part Studio: metres, Z up, a scene node for each
 * part and a primitive for each of its appearances. `constituents` lists the
 * body ids of a composite part.
 */
export function writeGlb(bodies, {hasFaceNodes = false} = {}) {
  const file = {
    json: {},
    binaryChunks: [],
    byteLength: 0,
    imageIndices: new Map(),
    extensionNames: new Set([METADATA_EXTENSION]),
  };
  const nodes = bodies.map(body => addBody(file, body, hasFaceNodes));
  const json = JSON.stringify({
    asset: {version: '2.0'},
    extensionsUsed: [...file.extensionNames],
    scene: 0,
    scenes: [{nodes}],
    buffers: file.byteLength > 0 ? [{byteLength: file.byteLength}] : undefined,
    ...file.json,
  });
  const chunks = Buffer.concat([
    ...encodeChunk(CHUNK_TYPES.json, padToWord(Buffer.from(json), ' ')),
    ...encodeChunk(CHUNK_TYPES.binary, Buffer.concat(file.binaryChunks)),
  ]);
  const totalBytes = GLB_HEADER_BYTES + chunks.length;
  return Buffer.concat([
    encodeWords(GLB_MAGIC, GLB_VERSION, totalBytes),
    chunks,
  ]);
}
