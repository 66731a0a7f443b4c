import {createMatcher, foldText} from '../../search';

function indexRowsByGeometry({partTree, groups}, rows) {
  const geometryIndicesByCadPartId = new Map(
    groups.map(group => [
      partTree.getCadPartId(group.partIndices[0]),
      group.geometryIndex,
    ]),
  );
  const rowsByGeometryIndex = new Map();
  for (const row of rows) {
    if (row.cadPartId) {
      rowsByGeometryIndex.set(
        geometryIndicesByCadPartId.get(row.cadPartId),
        row,
      );
    }
    for (const occurrenceId of row.occurrenceIds ?? []) {
      const partIndex = partTree.getPartIndex(occurrenceId);
      rowsByGeometryIndex.set(partTree.getGeometryIndex(partIndex), row);
    }
  }
  return rowsByGeometryIndex;
}

/** Returns `structureIndex` with each group's `properties`, and with searchable part numbers. */
export function addBillOfMaterials(structureIndex, rows) {
  const {partTree, nodes, foldedTexts, groups} = structureIndex;
  const rowsByGeometryIndex = indexRowsByGeometry(structureIndex, rows);
  const foldedNumbers = new Map(
    rows.map(({partNumber}) => [partNumber, foldText(partNumber ?? '')]),
  );
  const appendNumber = (foldedText, partNumber) =>
    partNumber ? `${foldedText} ${foldedNumbers.get(partNumber)}` : foldedText;
  const partNumbers = nodes.map(({kind, partStart}) =>
    kind === 'part'
      ? rowsByGeometryIndex.get(partTree.getGeometryIndex(partStart))
          ?.partNumber
      : null,
  );
  return {
    ...structureIndex,
    partNumbers,
    foldedTexts: foldedTexts.map((foldedText, index) =>
      appendNumber(foldedText, partNumbers[index]),
    ),
    groups: groups.map(group => {
      const properties = rowsByGeometryIndex.get(group.geometryIndex);
      const foldedText = appendNumber(group.foldedText, properties?.partNumber);
      return {...group, properties, foldedText};
    }),
  };
}

/** The groups that match `terms`, and how many parts they hold. */
export function searchGroups(groups, terms) {
  const isMatch = createMatcher(terms);
  const visibleGroups = groups.filter(({foldedText}) => isMatch(foldedText));
  return {
    visibleGroups,
    matchedPartCount: visibleGroups.reduce(
      (sum, {partIds}) => sum + partIds.length,
      0,
    ),
    listMatchedIds: () => visibleGroups.flatMap(({partIds}) => partIds),
  };
}

/** The mass of the `partCount` parts whose mass is known. */
export function sumKnownMass(groups) {
  const mass = {kilograms: 0, partCount: 0};
  for (const {properties, partIds} of groups) {
    if (properties?.massKilograms) {
      mass.kilograms += properties.massKilograms * partIds.length;
      mass.partCount += partIds.length;
    }
  }
  return mass;
}
