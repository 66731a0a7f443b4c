import {deriveId} from '../ids.js';
import {resolveConfiguration} from './configuration.js';

export function getElementId(document, elementName) {
  return deriveId(document.id, 'element', elementName);
}

/**
 * A target is one element at one microversion in one configuration. `version`
 * is set when the element is reached through a link to another document.
 */
export function createTarget({microversion, element, configuration, version}) {
  const {encoding, values} = resolveConfiguration(element, configuration);
  return {
    document: microversion.document,
    microversion,
    version,
    element,
    elementId: getElementId(microversion.document, element.name),
    configuration: encoding,
    values: {...microversion.parameters, ...values},
  };
}

/** Returns the target of the first element in the document's workspace. */
export function createMainTarget({currentMicroversion, design}) {
  const [element] = design.elements;
  return createTarget({microversion: currentMicroversion, element});
}

/**
 * Returns an id that changes only with the element's own definition. Editing a
 * Part Studio leaves the id of an assembly that uses it unchanged, which is
 * the harder case for a client; Onshape's behaviour there is unverified.
 */
export function getElementMicroversionId({element, elementId, values}) {
  const defineContent = element.defineParts ?? element.defineInstances;
  return deriveId(elementId, defineContent?.(values));
}
