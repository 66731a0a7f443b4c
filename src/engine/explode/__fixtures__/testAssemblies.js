import {
  createPartTree,
  readManifest,
  writeManifest,
} from 'dryfit-functions/shared/manifestFormat';
import {Matrix4} from 'three';
import {runInSlices} from '../../model';
import {planAssemblyExplode} from '../planAssemblyExplode';

/** The PartTree of `parts` in preorder. Each can have the `path` of its instance ids. */
export function createTestPartTree(parts) {
  const rootNode = {name: '', children: []};
  parts.forEach(({path}, partIndex) => {
    let node = rootNode;
    for (const instanceId of path ?? [`part${partIndex}`]) {
      node.children ??= [];
      if (node.children.at(-1)?.instanceId !== instanceId) {
        node.children.push({
          instanceId,
          name: '',
          geometryIndex: 0,
          transform: [],
        });
      }
      node = node.children.at(-1);
    }
  });
  return createPartTree(
    readManifest(writeManifest({rootNode, sources: [], studios: []})),
  );
}

/** Explodes the BatchedModel of `parts` by assembly, and resolves with it. */
export async function explodeByAssembly(batchedModel, parts, explode = 1) {
  const steps = planAssemblyExplode({
    batchedModel,
    partTree: createTestPartTree(parts),
    getPoseMatrix: () => new Matrix4(),
  });
  batchedModel.setExplodePlan(await runInSlices(steps));
  batchedModel.setExplode(explode);
  return batchedModel;
}
