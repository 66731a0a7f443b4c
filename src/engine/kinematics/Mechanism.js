import {DisjointSets} from 'dryfit-functions/shared/DisjointSets';
import {readMateData} from 'dryfit-functions/shared/mateFormat';
import {groupBy, minBy} from 'es-toolkit/array';
import {attachLooseParts} from './attachLooseParts';
import {createLinkage} from './createLinkage';
import {createMates} from './createMates';
import {findInputs} from './findInputs';
import {findMobility} from './findMobility';
import {listCouplings} from './variables';

/**
 * One value that the user can drive.
 *
 * @typedef {object} Joint
 * @property {string} id Equal in every manifest that has the mate.
 * @property {object} mate Its `name`, `type` and `ownerId` describe the joint.
 * @property {object} axis A Coordinate with its `variableIndex` and `ratio`.
 * @property {object} edge Its `bodyIndices` are the two bodies that the mate joins.
 */

const mechanismsByManifest = new WeakMap();

function createBodySets({rigidPairs, mates, fixedIndices}, nodeCount) {
  const lastIndex = [
    rigidPairs,
    mates.flatMap(mate => mate.occurrenceIndices),
    fixedIndices,
  ].reduce(
    (largest, indices) => indices.reduce((a, b) => Math.max(a, b), largest),
    nodeCount - 1,
  );
  const bodySets = new DisjointSets(lastIndex + 1);
  for (let index = 0; index < rigidPairs.length; index += 2) {
    bodySets.mergeSets(rigidPairs[index], rigidPairs[index + 1]);
  }
  return bodySets;
}

/**
 * Of several mates between two bodies, the one with the fewest freedoms names the
 * joint. A pattern's copies have none of their own.
 */
function listJoints(edges) {
  const edgesByBodyPair = groupBy(edges, ({bodyIndices: [a, b]}) =>
    [Math.min(a, b), Math.max(a, b)].join(),
  );
  return Object.values(edgesByBodyPair)
    .map(group => minBy(group, edge => edge.mate.coordinates.length))
    .filter(edge => !edge.mate.seedMateId)
    .flatMap(edge =>
      edge.axes.map(axis => ({
        id: `${edge.mate.key}:${axis.name}`,
        mate: edge.mate,
        axis,
        edge,
      })),
    );
}

/**
 * The rigid bodies of a manifest and the mates that let them move. It depends on
 * nothing else, so it is equal on every phone. Body 0 holds the parts that CAD fixes.
 */
class Mechanism {
  constructor({partNodeIndices}, analysis) {
    const {mates, bodySets, edges, variables, fixedIndices} = analysis;
    this.mates = mates;
    const {labels, setCount} = bodySets.labelSets();
    this.partBodyIndices = partNodeIndices.map(index => labels[index]);
    this.bodyPartIndices = Array.from({length: setCount}, () => []);
    this.partBodyIndices.forEach((bodyIndex, partIndex) =>
      this.bodyPartIndices[bodyIndex].push(partIndex),
    );
    this.nestedFixedBodyIndices = fixedIndices.map(index => labels[index]);
    this.variables = variables;
    this.edges = edges.map(edge => ({
      ...edge,
      bodyIndices: edge.bodyIndices.map(index => labels[index]),
    }));
    Object.assign(this, createLinkage(this.edges, variables));
    this.clustersByVariable = new Map(
      this.clusters.flatMap(cluster =>
        cluster.variableIndices.map(index => [index, cluster]),
      ),
    );
    this.inputsByCluster = new Map();
    this.joints = listJoints(this.edges);
    this.heldMateNames = analysis.heldMateNames;
  }

  /** `findInputs`, computed once for each cluster. */
  listInputs(cluster) {
    if (!this.inputsByCluster.has(cluster)) {
      this.inputsByCluster.set(cluster, findInputs(cluster));
    }
    return this.inputsByCluster.get(cluster);
  }
}

/** A generator for `runInSlices`, after which `getMechanism` does no work. */
export function* prepareMechanism(manifest) {
  if (isMechanismPrepared(manifest)) {
    return;
  }
  const mateData = readMateData(manifest);
  yield;
  const mates = createMates(mateData);
  const relations = listCouplings(mates, mateData.relations);
  yield;
  const {nodeParentIndices} = manifest;
  const bodySets = createBodySets(mateData, nodeParentIndices.length);
  attachLooseParts(bodySets, mates, nodeParentIndices);
  yield;
  const {edges, variables, oversizedMates} = yield* findMobility(
    mates,
    relations,
    bodySets,
  );
  const heldMateNames = [
    ...mateData.heldNames,
    ...relations.heldNames,
    ...oversizedMates.map(mate => mate.name),
  ];
  // Another run can have finished first, and its Mechanism can be in use.
  if (!isMechanismPrepared(manifest)) {
    const {fixedIndices} = mateData;
    mechanismsByManifest.set(
      manifest,
      new Mechanism(manifest, {
        mates,
        bodySets,
        edges,
        variables,
        fixedIndices,
        heldMateNames,
      }),
    );
  }
}

export function isMechanismPrepared(manifest) {
  return mechanismsByManifest.has(manifest);
}

/** Returns the Mechanism of a manifest, and builds it in one task if it is not prepared. */
export function getMechanism(manifest) {
  // Runs the generator to its end.
  Array.from(prepareMechanism(manifest));
  return mechanismsByManifest.get(manifest);
}
