import {BufferGeometry, Camera, Mesh} from 'three';

import {createVariantMaterials} from '../model';

// A link occupies the GL thread, so frames are drawn between two links.
const COMPILE_INTERVAL_MS = 150;

/**
 * Links the model shaders ahead of their first use, where a link would freeze
 * the model over the moving camera image.
 */
export class ShaderPrecompiler {
  constructor(renderer) {
    this.renderer = renderer;
    this.pendingMaterials = createVariantMaterials();
    // three deletes a program together with its last material.
    this.compiledMaterials = [];
    this.nextCompileMs = 0;
  }

  /** Does nothing if called too soon after the last variant, or if none is left. */
  compileNextVariant(nowMs) {
    if (nowMs < this.nextCompileMs) {
      return;
    }
    this.nextCompileMs = nowMs + COMPILE_INTERVAL_MS;
    const material = this.pendingMaterials.next().value;
    if (material) {
      this.renderer.compile(
        new Mesh(new BufferGeometry(), material),
        new Camera(),
      );
      this.compiledMaterials.push(material);
    }
  }

  dispose() {
    this.compiledMaterials.forEach(material => material.dispose());
  }
}
