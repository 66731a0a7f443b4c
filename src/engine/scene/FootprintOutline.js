import {Vector2, Vector3} from 'three';

import {UnderlayMesh} from './UnderlayMesh';

const MARGIN_TO_SIZE_RATIO = 0.02;

// The line runs just outside the footprint, which rounds its corners.
const ALPHA_SHADER = `
  uniform vec2 halfSize;
  uniform float margin;

  float getAlpha() {
    vec2 point = abs(localPoint.xz) * (halfSize + 2.0 * margin);
    float edgeDistance = length(max(point - halfSize, 0.0)) / margin;
    float blur = fwidth(edgeDistance) + 0.001;
    float lineAlpha =
      1.0 - smoothstep(0.25 - blur, 0.25 + blur, abs(edgeDistance - 1.0));
    return max(0.95 * lineAlpha, 0.12 * step(edgeDistance, 1.0));
  }
`;

/** The outline of the area that a model will cover, in its local XZ plane. */
export class FootprintOutline extends UnderlayMesh {
  constructor() {
    super({
      alphaShader: ALPHA_SHADER,
      uniforms: {halfSize: {value: new Vector2()}, margin: {value: 1}},
    });
  }

  setFootprint(widthMeters, depthMeters) {
    const {halfSize, margin} = this.material.uniforms;
    halfSize.value.set(widthMeters / 2, depthMeters / 2);
    margin.value = Math.max(widthMeters, depthMeters) * MARGIN_TO_SIZE_RATIO;
    const padding = 2 * margin.value;
    this.scale.set(widthMeters / 2 + padding, 1, depthMeters / 2 + padding);
    this.updateMatrix();
  }

  /** The middle of the edge that faces the user, or faces down on a wall. */
  getFrontWorldPoint() {
    return this.localToWorld(new Vector3(0, 0, 1));
  }
}
