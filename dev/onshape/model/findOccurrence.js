import {Matrix4} from 'three';

/**
 * Resolves an instance path of samples/mates.js from an assembly of
 * expandAssembly. Returns its instance ids and its transform in that assembly.
 */
export function findOccurrence(assembly, namePath) {
  const path = [];
  const transform = new Matrix4();
  let owner = assembly;
  for (const name of namePath.split('/').filter(Boolean)) {
    const instance = owner.instances.find(candidate =>
      [name, `${name} <1>`].includes(candidate.name),
    );
    if (!instance) {
      throw new Error(
        `"${assembly.target.element.name}" has no instance "${namePath}".`,
      );
    }
    path.push(instance.id);
    transform.multiply(instance.transform);
    owner = instance.assembly;
  }
  return {path, transform, assembly: owner};
}
