import {groupBy} from 'es-toolkit/array';
import {createLinkage} from './createLinkage';
import {assignVariables} from './variables';

/** A step's cost is cubic in a cluster's variables. A larger cluster is held rigid. */
const MAX_CLUSTER_VARIABLE_COUNT = 150;

// In a Cluster's scaled units.
const PROBE_DISTANCE = 0.2;
const MIN_MOTION = 5e-5;
const PROBE_OPTIONS = {convergedError: 1e-3};
const PROBE_SEEDS = [1, 2];
const NO_LIMITS = {min: -Infinity, max: Infinity};

/** Returns a valid pose of `cluster` away from rest, or null if it finds none. */
export function findProbeValues(cluster, seed) {
  const restValues = cluster.limits.map(() => 0);
  for (const distance of [PROBE_DISTANCE, PROBE_DISTANCE / 10]) {
    const values = cluster.perturbValues(restValues, {distance, seed});
    if (cluster.solveConstraints(values, PROBE_OPTIONS)) {
      return values;
    }
  }
  return null;
}

/**
 * The variables that return to rest from any perturbation. The rank of the
 * constraints at rest would not do, because a piston at dead centre has no velocity.
 */
function listRigidVariables(cluster) {
  let rigidIndices = cluster.variableIndices;
  for (const seed of PROBE_SEEDS) {
    const values = rigidIndices.length > 0 && findProbeValues(cluster, seed);
    if (!values) {
      return [];
    }
    rigidIndices = rigidIndices.filter(
      index => Math.abs(values[index]) * cluster.scales.get(index) < MIN_MOTION,
    );
  }
  return rigidIndices;
}

/** Removes the coordinates that cannot move, and merges the bodies that they join. */
class MobilityAnalysis {
  constructor(mates, heldCoordinates, bodySets) {
    this.mates = mates;
    this.rigidCoordinates = new Set(heldCoordinates);
    this.bodySets = bodySets;
    this.oversizedMates = [];
  }

  getBodyIndices(mate) {
    return mate.occurrenceIndices.map(index => this.bodySets.findRoot(index));
  }

  listCoordinates(mate) {
    return mate.coordinates.filter(other => !this.rigidCoordinates.has(other));
  }

  /** Returns whether any mate was removed. */
  mergeBodies() {
    const {mates} = this;
    mates
      .filter(mate => this.listCoordinates(mate).length === 0)
      .forEach(mate => this.bodySets.mergeSets(...mate.occurrenceIndices));
    this.mates = mates.filter(mate => {
      const [first, second] = this.getBodyIndices(mate);
      return first !== second;
    });
    return this.mates.length < mates.length;
  }

  /** Returns `{edges, variables}`. A coordinate that gets no variable becomes rigid. */
  createEdges(mates, couplings) {
    const coordinates = mates.flatMap(mate => this.listCoordinates(mate));
    const {variables, axesByCoordinate} = assignVariables(
      coordinates,
      couplings,
    );
    coordinates
      .filter(coordinate => !axesByCoordinate.has(coordinate))
      .forEach(coordinate => this.rigidCoordinates.add(coordinate));
    const edges = mates.map(mate => ({
      mate,
      bodyIndices: this.getBodyIndices(mate),
      axes: this.listCoordinates(mate).map(key => axesByCoordinate.get(key)),
    }));
    return {edges, variables};
  }

  /** As `createEdges` for all mates, once rigidity has spread through `couplings`. */
  createSettledEdges(couplings) {
    const graph = this.createEdges(this.mates, couplings);
    return this.mergeBodies() ? this.createSettledEdges(couplings) : graph;
  }

  *probeLoops({edges, variables}) {
    const limits = variables.map(() => NO_LIMITS);
    const rigidIndices = new Set();
    const oversizedIndices = new Set();
    for (const cluster of createLinkage(edges, limits).clusters) {
      if (cluster.variableIndices.length > MAX_CLUSTER_VARIABLE_COUNT) {
        cluster.variableIndices.forEach(index => oversizedIndices.add(index));
      } else {
        listRigidVariables(cluster).forEach(index => rigidIndices.add(index));
      }
      yield;
    }
    for (const {mate, axes} of edges) {
      const isOversized = axis => oversizedIndices.has(axis.variableIndex);
      const isRigid = axis =>
        isOversized(axis) || rigidIndices.has(axis.variableIndex);
      this.listCoordinates(mate)
        .filter((_, index) => isRigid(axes[index]))
        .forEach(coordinate => this.rigidCoordinates.add(coordinate));
      if (axes.some(isOversized)) {
        this.oversizedMates.push(mate);
      }
    }
  }

  /**
   * Most loops are several mates between the same two bodies, such as a planar and
   * two cylindrical ones. Merging those first keeps the remaining clusters small.
   */
  *probeBodyPairs() {
    const probedCountsByMate = new Map();
    do {
      const groups = groupBy(this.mates, mate =>
        this.getBodyIndices(mate)
          .sort((a, b) => a - b)
          .join(),
      );
      for (const mates of Object.values(groups)) {
        if (mates.length > (probedCountsByMate.get(mates[0]) ?? 1)) {
          probedCountsByMate.set(mates[0], mates.length);
          yield* this.probeLoops(this.createEdges(mates, []));
        }
      }
    } while (this.mergeBodies());
  }
}

/**
 * A generator that finds what can move, and merges the rest in `bodySets`, a DisjointSets of
 * occurrences. Returns the movable `edges` between its roots, their `variables`, and
 * the `oversizedMates`, which are held rigid because their cluster is too large.
 */
export function* findMobility(mates, {couplings, heldCoordinates}, bodySets) {
  const analysis = new MobilityAnalysis(mates, heldCoordinates, bodySets);
  analysis.createSettledEdges(couplings);
  yield* analysis.probeBodyPairs();
  yield* analysis.probeLoops(analysis.createSettledEdges(couplings));
  return {
    ...analysis.createSettledEdges(couplings),
    oversizedMates: analysis.oversizedMates,
  };
}
