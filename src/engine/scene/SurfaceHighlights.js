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

const getStyleKey = ({color, opacity}) => `${color}:${opacity}`;

function createFanGeometry(polygons) {
  const positions = polygons.flatMap(([first, ...others]) =>
    others.slice(1).flatMap((last, index) => [first, others[index], last]),
  );
  return new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute(positions.flat(), 3),
  );
}

/** Translucent colour on surfaces of the room, with one mesh for each colour and opacity. */
export class SurfaceHighlights extends Group {
  constructor() {
    super();
    this.meshesByStyle = new Map();
  }

  /**
   * Each highlight has a '#rrggbb' `color`, an optional `opacity`, and
   * `polygons`: convex, in the world frame.
   */
  setHighlights(highlights) {
    for (const mesh of this.children) {
      mesh.visible = false;
    }
    for (const [key, group] of Object.entries(
      groupBy(highlights, getStyleKey),
    )) {
      const mesh = this.meshesByStyle.get(key) ?? this.createMesh(group[0]);
      mesh.geometry.dispose();
      mesh.geometry = createFanGeometry(
        group.flatMap(highlight => highlight.polygons),
      );
      mesh.visible = true;
    }
  }

  createMesh(highlight) {
    const {color, opacity = DEFAULT_OPACITY} = highlight;
    const mesh = new UnderlayMesh({
      alphaShader: ALPHA_SHADER,
      uniforms: {alpha: {value: opacity}},
      // An underlay is written without colour conversion.
      color: new Color().setStyle(color, LinearSRGBColorSpace),
    });
    this.meshesByStyle.set(getStyleKey(highlight), mesh);
    this.add(mesh);
    return mesh;
  }

  dispose() {
    this.removeFromParent();
    this.meshesByStyle.forEach(mesh => mesh.dispose());
  }
}
