import {Logger, NodeIO} from '@gltf-transform/core';
import {ALL_EXTENSIONS} from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import {MeshoptDecoder} from 'meshoptimizer';
import {AppError} from '../shared/AppError.js';

const GLB_MAGIC = 'glTF';
const GLB_LENGTH_OFFSET = 8;

await MeshoptDecoder.ready;
export const gltfIo = new NodeIO()
  .setLogger(new Logger(Logger.Verbosity.SILENT))
  .registerExtensions(ALL_EXTENSIONS)
  .registerDependencies({
    'draco3d.decoder': await draco.createDecoderModule(),
    'meshopt.decoder': MeshoptDecoder,
  });

async function parseJsonDocument(buffer) {
  if (buffer.toString('latin1', 0, GLB_MAGIC.length) !== GLB_MAGIC) {
    return {json: JSON.parse(buffer.toString()), resources: {}};
  }
  const declaredLength = buffer.readUInt32LE(GLB_LENGTH_OFFSET);
  if (declaredLength > buffer.length) {
    throw new Error(`it has ${buffer.length} of ${declaredLength} bytes`);
  }
  return gltfIo.binaryToJSON(buffer);
}

/**
 * Reads GLB or self-contained glTF `bytes` into a glTF-Transform Document. It
 * follows no URI. Each node's `PTC_onshape_metadata` becomes `extras.onshape`.
 */
export async function readGltf(bytes) {
  try {
    const jsonDocument = await parseJsonDocument(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
    for (const node of jsonDocument.json.nodes ?? []) {
      node.extras = {onshape: node.extensions?.PTC_onshape_metadata};
    }
    return await gltfIo.readJSON(jsonDocument);
  } catch (error) {
    throw new AppError(
      'model/corrupt-export',
      `The export is not valid glTF: ${error.message}`,
    );
  }
}
