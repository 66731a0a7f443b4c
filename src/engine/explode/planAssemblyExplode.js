import {Vector3} from 'three';
import {createStillPlan, processEach} from '../model';
import {createPartComponent} from './components';
import {separateComponents} from './separateComponents';

const NODES_PER_STEP = 250;
const NO_OFFSET = new Vector3();

/**
 * Takes each assembly apart, innermost first. Returns each node's offset from its
 * parent, the trails, and the index of the outermost assembly that comes apart.
 */
function* separateAssemblies(nodes, createPart) {
  const componentsByParent = new Map();
  const nodeIndicesByComponent = new Map();
  const offsetsByNode = new Map();
  const trails = {modelPoints: [], partIndices: []};
  const assemblyIndices = [];
  for (let index = nodes.length - 1; index >= 0; index--) {
    const {kind, parentIndex, partStart} = nodes[index];
    const children = componentsByParent.get(index) ?? [];
    let component = kind === 'part' ? createPart(partStart) : children[0];
    if (children.length > 1) {
      const {mounts, assembly} = yield* separateComponents(children.reverse());
      yield* processEach(mounts.length, NODES_PER_STEP, mountIndex => {
        const {component: child, support, offset} = mounts[mountIndex];
        offsetsByNode.set(nodeIndicesByComponent.get(child), offset);
        if (support) {
          trails.modelPoints.push(...child.basePoint.toArray());
          trails.partIndices.push(
            support.component.basePartIndex,
            child.basePartIndex,
          );
        }
      });
      assemblyIndices.push(index);
      component = assembly;
    }
    if (component) {
      const siblings = componentsByParent.get(parentIndex) ?? [];
      siblings.push(component);
      componentsByParent.set(parentIndex, siblings);
      nodeIndicesByComponent.set(component, index);
    }
    yield;
  }
  return {offsetsByNode, trails, assemblyIndices};
}

/**
 * A generator for runInSlices that returns the ExplodePlan of the style By
 * assembly. The top level has come apart at 50%, and every level at 100%, where no
 * two parts' boxes touch. A part that is hidden in CAD stays with its assembly.
 * `getPoseMatrix(partIndex)` is a part's motion from rest in its mechanism.
 */
export function* planAssemblyExplode({batchedModel, partTree, getPoseMatrix}) {
  const {partCount, partTable} = batchedModel;
  yield* partTree.prepareNodes();
  const nodes = partTree.getNodes();
  const {offsetsByNode, trails, assemblyIndices} = yield* separateAssemblies(
    nodes,
    partIndex => {
      const geometry = batchedModel.getPartGeometry(partIndex);
      return geometry?.vertexCount && !partTable.boundsExclusionFlags[partIndex]
        ? createPartComponent(
            partIndex,
            geometry,
            batchedModel
              .getPartRestMatrix(partIndex)
              .premultiply(getPoseMatrix(partIndex)),
          )
        : null;
    },
  );

  const topIndex = assemblyIndices.at(-1);
  const topLevelShare = assemblyIndices.length > 1 ? 1 : 0.5;
  const plan = {...createStillPlan(partCount), trails};
  const totals = [];
  yield* processEach(nodes.length, NODES_PER_STEP, index => {
    const {kind, parentIndex, partStart} = nodes[index];
    const parent = totals[parentIndex] ?? {halfway: NO_OFFSET, full: NO_OFFSET};
    const full = parent.full.clone().add(offsetsByNode.get(index) ?? NO_OFFSET);
    const halfway =
      parentIndex === topIndex
        ? full.clone().multiplyScalar(topLevelShare)
        : parent.halfway;
    totals.push({halfway, full});
    if (kind === 'part') {
      halfway.toArray(plan.halfwayOffsets, partStart * 3);
      full.toArray(plan.fullOffsets, partStart * 3);
    }
  });
  return plan;
}
