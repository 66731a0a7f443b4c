import {GLSL3, Mesh, PlaneGeometry, RawShaderMaterial, Vector3} from 'three';

// The width of the penumbra relative to the footprint's mean side.
const BLUR_RATIO = 0.16;

const vertexShader = /* glsl */ `
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
uniform vec3 footprint; // half width, half depth, blur
in vec3 position;
out vec2 point; // in units of blur
out vec2 halfSize;

void main() {
  vec2 corner = position.xz * (footprint.xy + footprint.z);
  point = corner / footprint.z;
  halfSize = footprint.xy / footprint.z;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(corner.x, 0.0, corner.y, 1.0);
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
in vec2 point;
in vec2 halfSize;
out vec4 fragmentColor;

void main() {
  vec2 coverage = smoothstep(-1.0, 1.0, point + halfSize)
    - smoothstep(-1.0, 1.0, point - halfSize);
  fragmentColor = vec4(0.0, 0.0, 0.0, 0.36 * coverage.x * coverage.y);
}
`;

/** A blurred dark rectangle, centred in its local XZ plane and facing +Y. */
export class ContactShadow extends Mesh {
  constructor() {
    super(
      new PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        uniforms: {footprint: {value: new Vector3(0, 0, 1)}},
        transparent: true,
        premultipliedAlpha: true,
        depthWrite: false,
        // Behind the faces of a thin part, which have an offset of their own.
        polygonOffset: true,
        polygonOffsetFactor: 2,
        polygonOffsetUnits: 4,
      }),
    );
    this.frustumCulled = false;
    this.renderOrder = -1;
  }

  setFootprint(widthMeters, depthMeters) {
    const blurMeters = BLUR_RATIO * Math.sqrt(widthMeters * depthMeters);
    this.material.uniforms.footprint.value.set(
      widthMeters / 2,
      depthMeters / 2,
      Math.max(blurMeters, 1e-4),
    );
  }

  dispose() {
    this.geometry.dispose();
    this.material.dispose();
    super.dispose();
  }
}
