import {AppError} from '../../shared/AppError.js';
import {writeManifest} from '../../shared/manifestFormat.js';
import {computeKey} from './computeKey.js';

/** A list without duplicates. `addValue` returns the value's index. */
function createUniqueList() {
  const values = [];
  const indicesByJson = new Map();
  return {
    values,
    addValue(value) {
      const json = JSON.stringify(value);
      if (!indicesByJson.has(json)) {
        indicesByJson.set(json, values.push(value) - 1);
      }
      return indicesByJson.get(json);
    },
  };
}

/**
 * A document's microversion changes with an edit in any tab, whereas an
 * element's own changes only with its content, so the key uses the latter. A
 * studio that is referenced by version never changes. `elements` describe only
 * `rootMicroversionId`, and do not apply to a studio at another.
 */
function computeStudioKey(studio, elements, rootMicroversionId) {
  const {documentId, versionId, microversionId, elementId} = studio;
  const element =
    microversionId === rootMicroversionId
      ? elements.find(({id}) => id === elementId)
      : null;
  const stateId = versionId ?? element?.microversionId ?? microversionId;
  return computeKey([documentId, elementId, stateId, studio.configuration]);
}

/**
 * Serializes a parsed element of the document `documentId`, whose tabs at the
 * same microversion are `elements`. Returns `{bytes, contentKey}`; the key is
 * equal for two manifests with the same parts, transforms, mates and studio states.
 */
export function createManifest({documentId, name, elements, structure}) {
  const {microversionId, children, deletedPartNames, unresolvedInstanceNames} =
    structure;
  if (children.length === 0) {
    throw new AppError(
      'model/empty',
      `The element has no parts at microversion ${microversionId}.`,
    );
  }
  const studios = createUniqueList();
  const sources = createUniqueList();

  function indexSources(node) {
    if (node.children) {
      return {...node, children: node.children.map(indexSources)};
    }
    const studioIndex = studios.addValue(node.studio);
    return {
      instanceId: node.instanceId,
      isHidden: node.isHidden,
      name: node.name,
      instanceNumber: node.instanceNumber,
      transform: node.transform,
      geometryIndex: sources.addValue({studioIndex, partId: node.partId}),
    };
  }

  const rootNode = indexSources({name, children});
  const content = {
    rootNode,
    sources: sources.values,
    deletedPartNames,
    unresolvedInstanceNames,
    mateData: structure.mateData,
    hasImageTab: elements.some(({dataType}) => dataType?.startsWith('image/')),
  };
  const studioKeys = studios.values.map(studio =>
    computeStudioKey(studio, elements, microversionId),
  );
  const contentKey = computeKey([content, studioKeys]);
  return {
    contentKey,
    bytes: writeManifest({
      ...content,
      microversionId,
      contentKey,
      studios: studios.values.map((studio, index) => ({
        ...studio,
        linkDocumentId: studio.documentId === documentId ? null : documentId,
        studioKey: studioKeys[index],
      })),
    }),
  };
}
