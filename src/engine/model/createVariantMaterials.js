import {Plane} from 'three';
import {PartMaterials} from './PartMaterials';
import {ShaderPass} from './shaders/declarations';

/**
 * Yields one material for each program that a model can need, the commonest
 * first. It leaves out those of single-sided sheets, which few models have.
 */
export function* createVariantMaterials() {
  for (const pass of [ShaderPass.OPAQUE, ShaderPass.DECALS]) {
    for (const sectionPlane of [null, new Plane()]) {
      const materials = new PartMaterials({geometries: []});
      materials.setSectionPlane(sectionPlane);
      yield materials.createMaterial(pass);
    }
  }
}
