import {Quaternion, Vector3} from 'three';
import {createDefinition} from './testDefinitions.js';

const Z_AXIS = new Vector3(0, 0, 1);

const splitPath = id => (id ? id.split('.') : []);

function createFeature(featureType, name, featureData) {
  return {
    id: name,
    featureType,
    suppressed: false,
    featureData: {name, ...featureData},
  };
}

/**
 * A mate between two occurrence ids, whose feature id is its `name`. `origin` and `zAxis`
 * are in the assembly's frame, and `angle` is its rotation at rest.
 */
export function createMate(
  name,
  mateType,
  ids,
  {origin = [0, 0, 0], zAxis = [0, 0, 1], angle = 0, limits = {}} = {},
) {
  const quaternion = new Quaternion().setFromUnitVectors(
    Z_AXIS,
    new Vector3(...zAxis),
  );
  const matedEntities = ids.map((id, side) => {
    const getAxis = (x, y) =>
      new Vector3(x, y, 0)
        .applyAxisAngle(Z_AXIS, side === 0 ? angle : 0)
        .applyQuaternion(quaternion)
        .toArray();
    return {
      matedOccurrence: splitPath(id),
      matedCS: {origin, xAxis: getAxis(1, 0), yAxis: getAxis(0, 1), zAxis},
    };
  });
  return createFeature('mate', name, {
    mateType,
    mateLimits: limits,
    matedEntities,
  });
}

export function createGroup(name, ids) {
  const occurrences = ids.map(id => ({occurrence: splitPath(id)}));
  return createFeature('mateGroup', name, {occurrences});
}

/** `fields` holds `relationRatio` or `relationLength`, and can hold `reverseDirection`. */
export function createRelation(relationType, mateNames, fields) {
  return createFeature('mateRelation', mateNames.join(' to '), {
    relationType,
    mates: mateNames.map(featureId => ({featureId, occurrence: []})),
    reverseDirection: false,
    ...fields,
  });
}

/** As `createDefinition`, with the root's `features`. A subassembly has its own. */
export function createMechanism(
  instances,
  features,
  {fixedIds = [], patterns = []} = {},
) {
  const definition = createDefinition(instances);
  const {rootAssembly} = definition;
  for (const occurrence of rootAssembly.occurrences) {
    occurrence.fixed = fixedIds.includes(occurrence.path.join('.'));
  }
  for (const {matedOccurrence, matedCS} of features.flatMap(
    feature => feature.featureData?.matedEntities ?? [],
  )) {
    const instance = instances.find(({id}) => id === matedOccurrence.join('.'));
    matedCS.origin = matedCS.origin.map(
      (value, axis) => value - (instance?.position?.[axis] ?? 0),
    );
  }
  rootAssembly.features = features;
  rootAssembly.patterns = patterns.map(seedToPatternInstances => ({
    seedToPatternInstances,
  }));
  return definition;
}

export const listParts = (...ids) => ids.map(id => ({id}));

/** A revolute mate about Z through `[x, y]`. */
export function createPivot(name, ids, [x, y] = [0, 0], options) {
  return createMate(name, 'REVOLUTE', ids, {origin: [x, y, 0], ...options});
}

/** A crank of 20 mm at the origin and a rocker of `rockerMeters` at x = 0.1, both along +Y. */
export function createFourBar(rockerMeters = 0.06) {
  return createMechanism(
    [
      {id: 'Base', position: [0.05, -0.03, 0]},
      {id: 'Crank', position: [0, 0.01, 0]},
      {id: 'Coupler', position: [0.05, 0.04, 0]},
      {id: 'Rocker', position: [0.1, 0.03, 0]},
    ],
    [
      createPivot('Crank', ['Crank', 'Base']),
      createPivot('Crank pin', ['Coupler', 'Crank'], [0, 0.02]),
      createPivot('Rocker pin', ['Coupler', 'Rocker'], [0.1, rockerMeters]),
      createPivot('Rocker', ['Rocker', 'Base'], [0.1, 0]),
    ],
    {fixedIds: ['Base']},
  );
}

/** A wheel at the origin, which turns a pinion at x = 0.1 by `-relationRatio`. */
export function createGearPair({relationRatio = 2.25, limits} = {}) {
  return createMechanism(
    listParts('Base', 'Wheel', 'Pinion'),
    [
      createPivot('Wheel', ['Wheel', 'Base']),
      createPivot('Pinion', ['Pinion', 'Base'], [0.1, 0], {limits}),
      createRelation('GEAR', ['Wheel', 'Pinion'], {relationRatio}),
    ],
    {fixedIds: ['Base']},
  );
}

/** A subassembly instance whose "Arm" turns on its "Hub" about Z, with a loose "Cap". */
export function createHingeAssembly(id, position) {
  return {
    id,
    elementId: 'hinge',
    position,
    children: ['Hub', 'Arm', 'Cap'].map(childId => ({id: childId, position})),
    features: [createPivot('Hinge', ['Arm', 'Hub'])],
  };
}
