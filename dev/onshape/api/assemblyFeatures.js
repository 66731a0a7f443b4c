import {deriveInstanceId} from '../ids.js';
import {findOccurrence} from '../model/findOccurrence.js';

function getFeatureId(assembly, featureName) {
  return deriveInstanceId(assembly.target.element.name, 'feature', featureName);
}

function formatMatedEntity({path, transform}, connectorToAssemblyMatrix) {
  const {elements} = transform
    .clone()
    .invert()
    .multiply(connectorToAssemblyMatrix);
  const [xAxis, yAxis, zAxis, origin] = [0, 4, 8, 12].map(offset =>
    elements.slice(offset, offset + 3),
  );
  const matedCS = {origin, xAxis, yAxis, zAxis};
  return {mateConnectorCS: matedCS, matedCS, matedOccurrence: path};
}

function formatMate(assembly, mate) {
  const [moving, base] = mate.paths.map(path => findOccurrence(assembly, path));
  const connector = mate.connector ?? moving.transform;
  return {
    mateLimits: mate.mateLimits,
    mateType: mate.mateType,
    matedEntities: [
      formatMatedEntity(moving, connector.clone().multiply(mate.displacement)),
      formatMatedEntity(base, connector),
    ],
  };
}

function formatGroup(
  assembly,
  {paths = assembly.instances.map(({name}) => name)},
) {
  return {
    occurrences: paths.map(path => ({
      occurrence: findOccurrence(assembly, path).path,
    })),
  };
}

function formatRelation(assembly, {matePaths, ratio}) {
  return {
    mates: matePaths.map(matePath => {
      const names = matePath.split('/');
      const owner = findOccurrence(assembly, names.slice(0, -1).join('/'));
      return {
        featureId: getFeatureId(owner.assembly, names.at(-1)),
        occurrence: owner.path,
      };
    }),
    relationRatio: Math.abs(ratio),
    relationType: 'GEAR',
    // Meshed gears turn in opposite directions unless the relation is reversed.
    reverseDirection: ratio > 0,
  };
}

const FORMATTERS_BY_FEATURE_TYPE = {
  mate: formatMate,
  mateGroup: formatGroup,
  mateRelation: formatRelation,
};

/** Returns the `features` of an assembly of expandAssembly. */
export function formatFeatures(assembly) {
  const {element, values} = assembly.target;
  return (element.defineFeatures?.(values) ?? []).map(feature => ({
    featureData: {
      ...FORMATTERS_BY_FEATURE_TYPE[feature.featureType](assembly, feature),
      name: feature.name,
    },
    featureType: feature.featureType,
    id: getFeatureId(assembly, feature.name),
    suppressed: false,
  }));
}
