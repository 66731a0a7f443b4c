import {DisjointSets} from 'dryfit-functions/shared/DisjointSets';

/** By node: the exclusive end of the range of nodes at or below it. */
function findSubtreeEnds(nodeParentIndices) {
  const ends = Array.from(nodeParentIndices, (_, index) => index + 1);
  for (let index = ends.length - 1; index > 0; index--) {
    const parentIndex = nodeParentIndices[index];
    ends[parentIndex] = Math.max(ends[parentIndex], ends[index]);
  }
  return ends;
}

/** The bodies of the nodes from `start` to `end`, those with the most nodes first. */
function rankBodies(bodySets, start, end) {
  const counts = new Map();
  for (let index = start; index < end; index++) {
    const body = bodySets.findRoot(index);
    counts.set(body, (counts.get(body) ?? 0) + 1);
  }
  return [...counts.keys()].sort(
    (a, b) => counts.get(b) - counts.get(a) || a - b,
  );
}

/**
 * Parts of a subassembly that no chain of mates connects to anything outside it would
 * be left behind when it moves. Merges the largest body of each such piece, in
 * `bodySets`, with the subassembly's largest connected body. A subassembly's own frame
 * joins its largest body, unless a mate inside positions it.
 */
export function attachLooseParts(bodySets, mates, nodeParentIndices) {
  const nodeCount = nodeParentIndices.length;
  const pieceSets = new DisjointSets(bodySets.parents.length);
  pieceSets.parents.set(bodySets.parents);
  mates.forEach(mate => pieceSets.mergeSets(...mate.occurrenceIndices));
  // A piece's root is its first node, so these two give the range of its nodes.
  const lastNodesByPiece = new Uint32Array(nodeCount);
  for (let index = 0; index < nodeCount; index++) {
    lastNodesByPiece[pieceSets.findRoot(index)] = index;
  }

  function mergeBodies(first, second) {
    const lastNode = Math.max(
      lastNodesByPiece[pieceSets.findRoot(first)],
      lastNodesByPiece[pieceSets.findRoot(second)],
    );
    bodySets.mergeSets(first, second);
    pieceSets.mergeSets(first, second);
    lastNodesByPiece[pieceSets.findRoot(first)] = lastNode;
  }

  function attachFrame(start, end) {
    const isInside = index => index > start && index < end;
    const bodies = rankBodies(bodySets, start + 1, end);
    const isMatedInside =
      bodies.includes(bodySets.findRoot(start)) ||
      mates.some(
        ({occurrenceIndices}) =>
          occurrenceIndices.includes(start) && occurrenceIndices.some(isInside),
      );
    if (!isMatedInside) {
      mergeBodies(start, bodies[0]);
    }
  }

  function attachPieces(start, end) {
    function isConnected(body) {
      const piece = pieceSets.findRoot(body);
      return piece < start || lastNodesByPiece[piece] >= end;
    }
    const bodies = rankBodies(bodySets, start, end);
    const carrier = bodies.find(isConnected);
    for (const body of carrier === undefined ? [] : bodies) {
      if (!isConnected(body)) {
        mergeBodies(carrier, body);
      }
    }
  }

  const subtreeEnds = findSubtreeEnds(nodeParentIndices);
  for (let index = nodeCount - 1; index > 0; index--) {
    if (subtreeEnds[index] > index + 1) {
      attachFrame(index, subtreeEnds[index]);
      attachPieces(index, subtreeEnds[index]);
    }
  }
}
