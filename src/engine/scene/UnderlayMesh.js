import {
  Color,
  CustomBlending,
  DoubleSide,
  Mesh,
  OneFactor,
  PlaneGeometry,
  ShaderMaterial,
} from 'three';

// The camera's near and far planes enclose only the models. With a constant
// depth, neither clips an underlay.
const VERTEX_SHADER = `
  varying vec3 localPoint;
  varying vec3 localNormal;

  void main() {
    localPoint = position;
    localNormal = normal;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    gl_Position.z = 0.0;
  }
`;

/**
 * A pattern of one `color` on a surface, drawn before every model. `alphaShader` defines
 * `float getAlpha()`. The default geometry spans -1 to 1 in the XZ plane.
 */
export class UnderlayMesh extends Mesh {
  constructor({
    alphaShader,
    uniforms,
    color = new Color(),
    geometry = new PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
  }) {
    const material = new ShaderMaterial({
      uniforms: {...uniforms, patternColor: {value: color}},
      vertexShader: VERTEX_SHADER,
      fragmentShader: `
        uniform vec3 patternColor;
        varying vec3 localPoint;
        varying vec3 localNormal;
        ${alphaShader}
        void main() {
          gl_FragColor = vec4(patternColor, 1.0) * getAlpha();
        }
      `,
      // Blending without `transparent` keeps the mesh in the opaque pass.
      blending: CustomBlending,
      blendSrc: OneFactor,
      depthTest: false,
      depthWrite: false,
      side: DoubleSide,
    });
    super(geometry, material);
    this.renderOrder = -100;
    this.frustumCulled = false;
    this.matrixAutoUpdate = false;
  }

  dispose() {
    this.geometry.dispose();
    this.material.dispose();
    super.dispose();
  }
}
