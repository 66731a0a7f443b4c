import {Quaternion, Vector3} from 'three';

/*
 * A chain is a list of axes that leads from one body to another. An edge is
 * `{bodyIndices, axes}`, where `axes` lead from the second body to the first.
 */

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

// These two take and return plain objects. With the constructors and accessors of
// three.js, a drag of several loops exceeds its frame budget on Hermes.
function rotateVector({x, y, z, w}, {x: vectorX, y: vectorY, z: vectorZ}) {
  const crossX = 2 * (y * vectorZ - z * vectorY);
  const crossY = 2 * (z * vectorX - x * vectorZ);
  const crossZ = 2 * (x * vectorY - y * vectorX);
  return {
    x: vectorX + w * crossX + y * crossZ - z * crossY,
    y: vectorY + w * crossY + z * crossX - x * crossZ,
    z: vectorZ + w * crossZ + x * crossY - y * crossX,
  };
}

function rotateQuaternion({x, y, z, w}, direction, angleRadians) {
  const sine = Math.sin(angleRadians / 2);
  const turnX = direction.x * sine;
  const turnY = direction.y * sine;
  const turnZ = direction.z * sine;
  const turnW = Math.cos(angleRadians / 2);
  return {
    x: turnW * x + turnX * w + turnY * z - turnZ * y,
    y: turnW * y + turnY * w + turnZ * x - turnX * z,
    z: turnW * z + turnZ * w + turnX * y - turnY * x,
    w: turnW * w - turnX * x - turnY * y - turnZ * z,
  };
}

/**
 * Returns the motion `{rotation, translation}` of a chain's last body relative to
 * its first, and the `lines`, each `{direction, point}`, on which its axes then lie.
 */
export function evaluateChain(chain, values) {
  let rotation = {x: 0, y: 0, z: 0, w: 1};
  const translation = new Vector3();
  const lines = chain.map(axis => {
    const direction = rotateVector(rotation, axis.direction);
    const point = rotateVector(rotation, axis.point);
    point.x += translation.x;
    point.y += translation.y;
    point.z += translation.z;
    const amount = axis.ratio * values[axis.variableIndex];
    if (axis.isRotation) {
      rotation = rotateQuaternion(rotation, direction, amount);
      translation.subVectors(point, rotateVector(rotation, axis.point));
    } else {
      translation.addScaledVector(direction, amount);
    }
    return {direction, point};
  });
  const {x, y, z, w} = rotation;
  return {rotation: new Quaternion(x, y, z, w), translation, lines};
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
