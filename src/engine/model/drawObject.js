import {InstancedBufferGeometry, Sphere} from 'three';
import {ShaderPass} from './shaders/declarations';

const DRAW_ORDER = [
  ShaderPass.OPAQUE,
  ShaderPass.DECALS,
  ShaderPass.TRANSLUCENT,
  ShaderPass.CAPS,
  ShaderPass.ALL_LAYERS,
  ShaderPass.EDGES,
  ShaderPass.NEAREST_LAYER,
  ShaderPass.SELECTION,
  ShaderPass.SELECTION_EDGES,
];
export const OCCLUSION_RENDER_ORDER =
  DRAW_ORDER.indexOf(ShaderPass.DECALS) + 0.5;
// The three.js layer of the draw calls that hide what is behind them.
export const OCCLUDER_LAYER = 1;

/** One draw call: a Mesh or LineSegments whose vertices the shader positions. */
export function createDrawObject(
  ObjectClass,
  {material, attributes, index, instanceCount, modelCenter},
) {
  const geometry = new InstancedBufferGeometry().setIndex(index);
  Object.keys(attributes).forEach(name =>
    geometry.setAttribute(name, attributes[name]),
  );
  const pass = material.uniforms.pass.value;
  // The vertex shader draws the first half of that pass as a depth prepass.
  geometry.instanceCount =
    pass === ShaderPass.NEAREST_LAYER ? 2 * instanceCount : instanceCount;
  // three sorts by this sphere, and cannot compute it from packed vertices.
  geometry.boundingSphere = new Sphere(modelCenter);
  const object = new ObjectClass(geometry, material);
  object.renderOrder = DRAW_ORDER.indexOf(pass);
  if (pass === ShaderPass.OPAQUE || pass === ShaderPass.CAPS) {
    object.layers.enable(OCCLUDER_LAYER);
  }
  object.frustumCulled = false;
  object.matrixAutoUpdate = false;
  // It shares its model's world matrix, which saves a product in every frame.
  object.matrixWorldAutoUpdate = false;
  object.addEventListener('added', () => {
    object.matrixWorld = object.parent.matrixWorld;
  });
  return object;
}

/** Removes `object` from its parent, and disposes of its geometry and material. */
export function disposeDrawObject(object) {
  object.removeFromParent();
  object.geometry.dispose();
  object.material.dispose();
}
