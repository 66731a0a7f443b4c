import {DisjointSets} from 'dryfit-functions/shared/DisjointSets';
import {groupBy, partition} from 'es-toolkit/array';
import {createForest, findChain} from './chains';
import {Cluster} from './Cluster';
import {createConeConstraint, createLoopConstraint} from './constraints';

/** Returns `[treeEdges, closingEdges]`. The tree takes the edges with the fewest axes. */
function splitEdges(edges) {
  const bodyIndices = [...new Set(edges.flatMap(edge => edge.bodyIndices))];
  const members = new Map(bodyIndices.map((body, member) => [body, member]));
  const sets = new DisjointSets(members.size);
  // Hermes's sort is not stable, and every phone must choose the same tree.
  const sortedEdges = Object.values(groupBy(edges, edge => edge.axes.length));
  return partition(sortedEdges.flat(), edge => {
    const [first, second] = edge.bodyIndices.map(bodyIndex =>
      sets.findRoot(members.get(bodyIndex)),
    );
    sets.mergeSets(first, second);
    return first !== second;
  });
}

function groupConstraints(constraints, limits) {
  const sets = new DisjointSets(limits.length);
  for (const {chain} of constraints) {
    for (const axis of chain) {
      sets.mergeSets(chain[0].variableIndex, axis.variableIndex);
    }
  }
  const groups = groupBy(constraints, ({chain}) =>
    sets.findRoot(chain[0].variableIndex),
  );
  return Object.values(groups).map(group => new Cluster(group, limits));
}

/**
 * Divides `edges`, each `{mate, bodyIndices, axes}`, into the `treeEdges` that position
 * the bodies and the `clusters` of the loops that the other edges close.
 */
export function createLinkage(edges, limits) {
  const [treeEdges, closingEdges] = splitEdges(edges);
  const forest = createForest(
    treeEdges,
    closingEdges.map(edge => edge.bodyIndices[0]),
  );
  const loops = closingEdges.map(({bodyIndices, axes}) => {
    const [first, second] = bodyIndices.map(index => forest.get(index));
    const chain = [...findChain(first, second), ...axes];
    return createLoopConstraint(chain, axes[0].point);
  });
  const cones = edges
    .filter(({mate}) => mate.cone)
    .map(({mate, axes}) => createConeConstraint(axes, mate.cone));
  return {treeEdges, clusters: groupConstraints([...loops, ...cones], limits)};
}
