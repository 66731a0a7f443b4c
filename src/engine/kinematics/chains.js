import {Quaternion, Vector3} from 'three';

/*
 * A chain is a list of axes that leads from one body to another. An edge is
 * `{bodyIndices, axes}`, where `axes` lead from the second body to the first.
 */

const stepRotation = new Quaternion();
const scratchVector = new Vector3();

function reverseChain(chain) {
  return chain.map(axis => ({...axis, ratio: -axis.ratio})).reverse();
}

/**
 * Returns a Map of body index to `{bodyIndex, rootIndex, parent, depth, edge, chain}`, in
 * breadth-first order. `chain` leads from `parent` to the body. Each of
 * `rootIndices` that no earlier one reaches starts a tree.
 */
export function createForest(edges, rootIndices) {
  const edgesByBody = new Map();
  for (const edge of edges) {
    for (const bodyIndex of edge.bodyIndices) {
      const bodyEdges = edgesByBody.get(bodyIndex) ?? [];
      bodyEdges.push(edge);
      edgesByBody.set(bodyIndex, bodyEdges);
    }
  }
  const forest = new Map();
  function growTree(rootIndex) {
    const queue = [{bodyIndex: rootIndex, rootIndex, parent: null, depth: 0}];
    forest.set(rootIndex, queue[0]);
    for (const parent of queue) {
      for (const edge of edgesByBody.get(parent.bodyIndex)) {
        const isForward = edge.bodyIndices[1] === parent.bodyIndex;
        const bodyIndex = edge.bodyIndices[isForward ? 0 : 1];
        if (!forest.has(bodyIndex)) {
          const chain = isForward ? edge.axes : reverseChain(edge.axes);
          const depth = parent.depth + 1;
          const node = {bodyIndex, rootIndex, parent, depth, edge, chain};
          forest.set(bodyIndex, node);
          queue.push(node);
        }
      }
    }
  }
  for (const rootIndex of rootIndices) {
    if (!forest.has(rootIndex)) {
      growTree(rootIndex);
    }
  }
  return forest;
}

/** Returns the chain between two nodes of one tree of `createForest`. */
export function findChain(startNode, endNode) {
  const upwardChains = [];
  const downwardChains = [];
  let [start, end] = [startNode, endNode];
  while (start !== end) {
    if (start.depth > end.depth) {
      upwardChains.push(reverseChain(start.chain));
      start = start.parent;
    } else {
      downwardChains.unshift(end.chain);
      end = end.parent;
    }
  }
  return [...upwardChains, ...downwardChains].flat();
}

/**
 * Returns the motion `{rotation, translation}` of a chain's last body relative to
 * its first, and the `lines`, each `{direction, point}`, on which its axes then lie.
 */
export function evaluateChain(chain, values) {
  const rotation = new Quaternion();
  const translation = new Vector3();
  const lines = chain.map(axis => {
    const direction = axis.direction.clone().applyQuaternion(rotation);
    const point = axis.point.clone().applyQuaternion(rotation).add(translation);
    const amount = axis.ratio * values[axis.variableIndex];
    if (axis.isRotation) {
      rotation.premultiply(stepRotation.setFromAxisAngle(direction, amount));
      translation.sub(point).applyQuaternion(stepRotation).add(point);
    } else {
      translation.addScaledVector(direction, amount);
    }
    return {direction, point};
  });
  return {rotation, translation, lines};
}

/** Returns where the motion from `evaluateChain` takes a point that was at rest. */
export function movePoint({rotation, translation}, restPoint) {
  return restPoint.clone().applyQuaternion(rotation).add(translation);
}

/** The velocity of `point` for each unit of an axis's variable. It is overwritten by the next call. */
export function getVelocity({isRotation, ratio}, line, point) {
  return isRotation
    ? scratchVector
        .subVectors(line.point, point)
        .cross(line.direction)
        .multiplyScalar(ratio)
    : scratchVector.copy(line.direction).multiplyScalar(ratio);
}

/** The largest angle through which any of `axes` turns between two lists of values. */
export function getLargestTurn(axes, startValues, endValues) {
  return axes.reduce((largestRadians, {isRotation, ratio, variableIndex}) => {
    const change = endValues[variableIndex] - startValues[variableIndex];
    return isRotation
      ? Math.max(largestRadians, Math.abs(ratio * change))
      : largestRadians;
  }, 0);
}
