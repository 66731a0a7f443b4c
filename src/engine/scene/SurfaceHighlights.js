import {groupBy} from 'es-toolkit/array';
import {
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  Group,
  LinearSRGBColorSpace,
} from 'three';

import {UnderlayMesh} from './UnderlayMesh';

const DEFAULT_OPACITY = 0.22;
const ALPHA_SHADER = 'uniform float alpha; float getAlpha() { return alpha; }';

function createFanGeometry(polygons) {
  const positions = polygons.flatMap(([first, ...others]) =>
    others.slice(1).flatMap((last, index) => [first, others[index], last]),
  );
  return new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute(positions.flat(), 3),
  );
}

/** Translucent colour on surfaces of the room, with one mesh for each colour. */
export class SurfaceHighlights extends Group {
  constructor() {
    super();
    this.meshesByColor = new Map();
  }

  /**
   * Each highlight has a '#rrggbb' `color`, an optional `opacity` for that colour, and
   * `polygons`: convex, in the world frame.
   */
  setHighlights(highlights) {
    for (const mesh of this.children) {
      mesh.visible = false;
    }
    const groups = groupBy(highlights, highlight => highlight.color);
    for (const [color, group] of Object.entries(groups)) {
      const mesh = this.meshesByColor.get(color) ?? this.createMesh(color);
      mesh.geometry.dispose();
      mesh.geometry = createFanGeometry(
        group.flatMap(highlight => highlight.polygons),
      );
      mesh.material.uniforms.alpha.value = group[0].opacity ?? DEFAULT_OPACITY;
      mesh.visible = true;
    }
  }

  createMesh(color) {
    const mesh = new UnderlayMesh({
      alphaShader: ALPHA_SHADER,
      uniforms: {alpha: {value: DEFAULT_OPACITY}},
      // An underlay is written without colour conversion.
      color: new Color().setStyle(color, LinearSRGBColorSpace),
    });
    this.meshesByColor.set(color, mesh);
    this.add(mesh);
    return mesh;
  }

  dispose() {
    this.removeFromParent();
    this.meshesByColor.forEach(mesh => mesh.dispose());
  }
}
