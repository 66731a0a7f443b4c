import {Vector2} from 'three';

import {UnderlayMesh} from './UnderlayMesh';

const GRID_TO_MODEL_RADIUS_RATIO = 3.5;
const LINE_COLOR = [0.2, 0.24, 0.38];

const ALPHA_SHADER = `
  uniform vec2 centerInCells;
  uniform float radiusInCells;

  float getLineAlpha(vec2 point) {
    vec2 pixelSize = fwidth(point);
    vec2 lineDistance = abs(fract(point + 0.5) - 0.5) / pixelSize;
    float coverage = 1.0 - smoothstep(0.3, 1.5, min(lineDistance.x, lineDistance.y));
    return coverage * (1.0 - smoothstep(0.1, 0.4, length(pixelSize)));
  }

  float getAlpha() {
    vec2 point = centerInCells + localPoint.xz * radiusInCells;
    float lineAlpha = max(0.055 * getLineAlpha(point), 0.11 * getLineAlpha(point / 5.0));
    float falloff = 1.0 - smoothstep(0.0, 1.0, length(localPoint.xz));
    return lineAlpha * falloff;
  }
`;

/** The floor of the 3D view. */
export class GroundGrid extends UnderlayMesh {
  constructor() {
    super({
      alphaShader: ALPHA_SHADER,
      color: LINE_COLOR,
      uniforms: {
        centerInCells: {value: new Vector2()},
        radiusInCells: {value: 1},
      },
    });
  }

  /** Puts the grid under `bounds`, which is in the frame of its parent. */
  fitBounds({min, max}) {
    const modelRadiusMeters = min.distanceTo(max) / 2;
    const radiusMeters = modelRadiusMeters * GRID_TO_MODEL_RADIUS_RATIO;
    const cellMeters = 2 ** Math.round(Math.log2(modelRadiusMeters / 5));
    this.position.lerpVectors(min, max, 0.5).setY(min.y);
    this.scale.setScalar(radiusMeters);
    this.updateMatrix();

    const {centerInCells, radiusInCells} = this.material.uniforms;
    centerInCells.value
      .set(this.position.x, this.position.z)
      .divideScalar(cellMeters);
    radiusInCells.value = radiusMeters / cellMeters;
  }
}
