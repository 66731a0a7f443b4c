export const DOCUMENT_ID = 'd'.repeat(24);
export const ASSEMBLY_ID = 'a'.repeat(24);
export const STUDIO_ID = 'b'.repeat(24);
export const MICROVERSION_ID = '1'.repeat(24);

/**
 * Builds an assembly definition as Onshape sends it. Each of `instances` holds
 * instance fields, the occurrence's `hidden` and `position`, and `children` if
 * it is a sub-assembly.
 */
export function createDefinition(instances, microversionId = MICROVERSION_ID) {
  const occurrences = [];
  const subAssemblies = [];
  const reference = {
    documentId: DOCUMENT_ID,
    documentMicroversion: microversionId,
    fullConfiguration: 'default',
  };

  function createInstance(description, parentPath) {
    const {children, hidden = false, position, ...fields} = description;
    const [x, y, z] = position ?? [0, 0, 0];
    const path = [...parentPath, fields.id];
    const transform = [1, 0, 0, x, 0, 1, 0, y, 0, 0, 1, z, 0, 0, 0, 1];
    // Onshape does not list occurrences in tree order.
    occurrences.unshift({path, hidden, transform});
    const instance = {
      ...reference,
      name: `${fields.id} <1>`,
      suppressed: false,
      ...(children
        ? {type: 'Assembly', elementId: fields.id}
        : {type: 'Part', elementId: STUDIO_ID, partId: 'JHD'}),
      ...fields,
    };
    if (children) {
      subAssemblies.push({
        ...instance,
        instances: children.map(child => createInstance(child, path)),
      });
    }
    return instance;
  }

  const rootAssembly = {
    ...reference,
    elementId: ASSEMBLY_ID,
    instances: instances.map(instance => createInstance(instance, [])),
    occurrences,
  };
  return {rootAssembly, subAssemblies};
}
