import {
  Color,
  CustomBlending,
  DoubleSide,
  Matrix4,
  Mesh,
  OneFactor,
  PlaneGeometry,
  ShaderMaterial,
} from 'three';

// The camera's near and far planes enclose only the models. With a constant
// depth, neither clips an underlay.
const VERTEX_SHADER = `
  uniform mat4 localToClipMatrix[1];
  varying vec3 localPoint;
  varying vec3 localNormal;

  void main() {
    localPoint = position;
    localNormal = normal;
    gl_Position = localToClipMatrix[0] * vec4(position, 1.0);
    gl_Position.z = 0.0;
  }
`;

const matrix = new Matrix4();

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
      uniforms: {
        ...uniforms,
        // An array for the same reason as ViewUniforms.
        localToClipMatrix: {value: new Float32Array(16)},
        patternColor: {value: color},
      },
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

  setCamera(camera) {
    matrix
      .multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse)
      .multiply(this.matrixWorld)
      .toArray(this.material.uniforms.localToClipMatrix.value);
  }

  // The scene gives the camera only to an underlay that is not inside a model.
  onBeforeRender(renderer, scene, camera) {
    this.setCamera(camera);
  }

  dispose() {
    this.geometry.dispose();
    this.material.dispose();
    super.dispose();
  }
}
