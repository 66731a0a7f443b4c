const MIN_TRAVEL = 1e-6;
const RATIO_TOLERANCE = 1e-6;

const COORDINATE_NAMES_BY_RELATION_TYPE = {
  GEAR: ['rotationZ', 'rotationZ'],
  LINEAR: ['translationZ', 'translationZ'],
  RACK_AND_PINION: ['rotationZ', 'translationZ'],
};

function findRelatedCoordinates(type, mates) {
  const findCoordinates = orderedMates =>
    COORDINATE_NAMES_BY_RELATION_TYPE[type].map((name, index) =>
      orderedMates[index].coordinates.find(other => other.name === name),
    );
  // The rack can be listed before its pinion.
  return [mates, [mates[1], mates[0]]]
    .map(findCoordinates)
    .find(coordinates => coordinates.every(Boolean));
}

/**
 * Returns the `couplings` of relations and pattern copies, each `{leader, follower,
 * ratio}`, and the `heldCoordinates` and `heldNames` of relations that are unusable.
 */
export function listCouplings(mates, relations) {
  const matesById = new Map(mates.map(mate => [mate.id, mate]));
  const couplings = [];
  const heldCoordinates = new Set();
  const heldNames = new Set();
  for (const {name, type, ratio, mateIds} of relations) {
    const relatedMates = mateIds.map(id => matesById.get(id));
    // Suppressing a mate suspends its relations.
    if (!relatedMates.every(Boolean)) {
      continue;
    }
    const coordinates = ratio && findRelatedCoordinates(type, relatedMates);
    if (coordinates) {
      couplings.push({leader: coordinates[0], follower: coordinates[1], ratio});
      continue;
    }
    relatedMates
      .flatMap(mate => mate.coordinates)
      .forEach(coordinate => heldCoordinates.add(coordinate));
    if (ratio) {
      heldNames.add(name);
    }
  }
  for (const {coordinates, seedMateId} of mates) {
    matesById
      .get(seedMateId)
      ?.coordinates.forEach((leader, index) =>
        couplings.push({leader, follower: coordinates[index], ratio: 1}),
      );
  }
  return {couplings, heldCoordinates, heldNames: [...heldNames]};
}

function indexCouplings(couplings) {
  const neighborsByCoordinate = new Map();
  function addNeighbor(coordinate, neighbor, ratio) {
    const neighbors = neighborsByCoordinate.get(coordinate) ?? [];
    neighbors.push({neighbor, ratio});
    neighborsByCoordinate.set(coordinate, neighbors);
  }
  for (const {leader, follower, ratio} of couplings) {
    addNeighbor(leader, follower, ratio);
    addNeighbor(follower, leader, 1 / ratio);
  }
  return neighborsByCoordinate;
}

/** Returns the `ratios` of all that is coupled to `first`, and whether they agree. */
function collectTrain(first, neighborsByCoordinate) {
  const ratios = new Map([[first, 1]]);
  let isConsistent = true;
  // A Map's iteration includes the entries that are added meanwhile.
  ratios.forEach((ownRatio, coordinate) => {
    neighborsByCoordinate.get(coordinate)?.forEach(({neighbor, ratio}) => {
      if (!ratios.has(neighbor)) {
        ratios.set(neighbor, ownRatio * ratio);
      }
      const mismatch = ratios.get(neighbor) / (ownRatio * ratio) - 1;
      isConsistent &&= Math.abs(mismatch) < RATIO_TOLERANCE;
    });
  });
  return {ratios, isConsistent};
}

function intersectLimits(ratios) {
  const variable = {min: -Infinity, max: Infinity};
  ratios.forEach((ratio, {min, max, restValue}) => {
    const ends = [(min - restValue) / ratio, (max - restValue) / ratio];
    variable.min = Math.max(variable.min, Math.min(...ends));
    variable.max = Math.min(variable.max, Math.max(...ends));
  });
  return variable;
}

/**
 * Gives coupled coordinates one variable, so that relations hold exactly and over
 * any number of turns. A variable is `{min, max}`, and is 0 at rest.
 *
 * Returns `{variables, axesByCoordinate}`. An axis is a Coordinate whose value is
 * `restValue + ratio * values[variableIndex]`. A coordinate has none if its train
 * is jammed, has no travel, or includes one that `coordinates` lacks.
 */
export function assignVariables(coordinates, couplings) {
  const neighborsByCoordinate = indexCouplings(couplings);
  const pendingCoordinates = new Set(coordinates);
  const variables = [];
  const axesByCoordinate = new Map();
  pendingCoordinates.forEach(first => {
    const {ratios, isConsistent} = collectTrain(first, neighborsByCoordinate);
    const members = [...ratios.keys()];
    const isComplete = members.every(member => pendingCoordinates.has(member));
    members.forEach(member => pendingCoordinates.delete(member));
    const {min, max} = intersectLimits(ratios);
    if (isConsistent && isComplete && max - min > MIN_TRAVEL) {
      const variableIndex = variables.push({min, max}) - 1;
      ratios.forEach((ratio, member) =>
        axesByCoordinate.set(member, {...member, variableIndex, ratio}),
      );
    }
  });
  return {variables, axesByCoordinate};
}
