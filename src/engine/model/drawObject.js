import {InstancedBufferGeometry, Sphere} from 'three';
import {ShaderPass} from './shaders/declarations';

const DRAW_ORDER = [
  ShaderPass.OPAQUE,
  ShaderPass.DECALS,
  ShaderPass.EDGES,
  ShaderPass.TRANSLUCENT,
  ShaderPass.SELECTION,
  ShaderPass.SELECTION_EDGES,
];

/** One draw call: a Mesh or LineSegments whose vertices the shader positions. */
export function createDrawObject(
  ObjectClass,
  {material, attributes, index, instanceCount},
) {
  const geometry = new InstancedBufferGeometry().setIndex(index);
  Object.keys(attributes).forEach(name =>
    geometry.setAttribute(name, attributes[name]),
  );
  geometry.instanceCount = instanceCount;
  // three sorts by this sphere, and cannot compute it from packed vertices.
  geometry.boundingSphere = new Sphere();
  const object = new ObjectClass(geometry, material);
  object.renderOrder = DRAW_ORDER.indexOf(material.uniforms.pass.value);
  object.frustumCulled = false;
  object.matrixAutoUpdate = false;
  // It shares its model's world matrix, which saves a product in every frame.
  object.matrixWorldAutoUpdate = false;
  object.addEventListener('added', () => {
    object.matrixWorld = object.parent.matrixWorld;
  });
  return object;
}

export function disposeDrawObject(object) {
  object.removeFromParent();
  object.geometry.dispose();
  object.material.dispose();
}
