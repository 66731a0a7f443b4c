import {deriveId} from '../ids.js';

const PITCH_METERS = 0.05;

function createReference(elementName, documentName = 'root') {
  return {
    documentId: deriveId('document', documentName),
    documentMicroversion: deriveId('microversion', documentName),
    elementId: deriveId('element', elementName),
    configuration: 'default',
    fullConfiguration: 'default',
  };
}

/**
 * Returns an assembly definition for `importDefinition`: a square grid of parts
 * named "Part 1" and so on, from `studioCount` Part Studios. The last
 * `linkedStudioCount` studios are in a version of another document.
 */
export function createGridDefinition({
  studioCount,
  partsPerStudio = 1,
  linkedStudioCount = 0,
}) {
  const partCount = studioCount * partsPerStudio;
  const columnCount = Math.ceil(Math.sqrt(partCount));
  const parts = Array.from({length: partCount}, (_, index) => {
    const studioIndex = Math.floor(index / partsPerStudio);
    const isLinked = studioIndex >= studioCount - linkedStudioCount;
    return {
      ...createReference(studioIndex, isLinked ? 'library' : 'root'),
      ...(isLinked && {documentVersion: deriveId('version')}),
      partId: `J/${index % partsPerStudio}`,
      isStandardContent: false,
    };
  });
  const instances = parts.map((part, index) => ({
    ...part,
    id: `M+${index}`,
    name: `Part ${index + 1} <1>`,
    type: 'Part',
    suppressed: false,
  }));
  const occurrences = instances.map(({id}, index) => {
    const x = (index % columnCount) * PITCH_METERS;
    const y = Math.floor(index / columnCount) * PITCH_METERS;
    const transform = [1, 0, 0, x, 0, 1, 0, y, 0, 0, 1, 0, 0, 0, 0, 1];
    return {path: [id], transform, hidden: false, fixed: false};
  });
  return {
    rootAssembly: {...createReference('assembly'), instances, occurrences},
    subAssemblies: [],
    parts: parts.map(part => ({...part, bodyType: 'solid'})),
  };
}
