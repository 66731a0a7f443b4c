import {stat} from 'node:fs/promises';
import path from 'node:path';
import {Logger, NodeIO} from '@gltf-transform/core';
import {ALL_EXTENSIONS} from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import {MeshoptDecoder} from 'meshoptimizer';
import {HttpError} from '../HttpError.js';
import {splitGltf} from './splitGltf.js';

async function readGltfFile(filePath) {
  await MeshoptDecoder.ready;
  const io = new NodeIO()
    .setLogger(new Logger(Logger.Verbosity.ERROR))
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'draco3d.decoder': await draco.createDecoderModule(),
      'meshopt.decoder': MeshoptDecoder,
    });
  const jsonDocument = await io.readAsJSON(filePath);
  // glTF-Transform drops an unregistered extension, but keeps `extras`.
  for (const node of jsonDocument.json.nodes ?? []) {
    node.extras = {metadata: node.extensions?.PTC_onshape_metadata};
  }
  return io.readJSON(jsonDocument);
}

/** Reads a glTF or GLB file as a design that is named after the file. */
export async function readDesign(filePath) {
  try {
    const {size, mtimeMs} = await stat(filePath);
    return splitGltf(await readGltfFile(filePath), {
      name: path.basename(filePath),
      sourceId: [filePath, size, mtimeMs].join(),
    });
  } catch (error) {
    throw new HttpError(400, `Cannot import ${filePath}: ${error.message}`);
  }
}
