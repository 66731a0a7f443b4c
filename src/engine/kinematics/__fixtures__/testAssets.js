import {
  createPartTree,
  readManifest,
} from 'dryfit-functions/shared/manifestFormat';
import {createManifest} from '../../../../functions/cad/manifest/createManifest';
import {parseAssembly} from '../../../../functions/cad/manifest/parseAssembly';
import {PartPoses} from '../../model/PartPoses';
import {PartTable} from '../../model/PartTable';

/** The `{bytes, contentKey}` that the server makes of an assembly definition. */
export function serializeDefinition(definition) {
  return createManifest({
    documentId: definition.rootAssembly?.documentId,
    name: 'Mechanism',
    elements: [],
    structure: parseAssembly(definition),
  });
}

/** The assets of `resolvePose` for a definition. `sizes` holds box sizes by part index. */
export function createTestAssets(definition, sizes = []) {
  const manifest = readManifest(serializeDefinition(definition).bytes);
  const partTable = new PartTable({
    geometries: new Array(manifest.sourceCount).fill(null),
    geometryIndices: manifest.geometryIndices,
    partToModelMatrices: manifest.partToModelMatrices,
  });
  return {
    manifest,
    partTree: createPartTree(manifest),
    batchedModel: {
      partPoses: new PartPoses(partTable),
      getPartGeometry: partIndex =>
        sizes[partIndex] && {boundsMin: [0, 0, 0], boundsMax: sizes[partIndex]},
    },
  };
}
