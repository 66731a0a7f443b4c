import {
  BufferGeometry,
  Camera,
  Float32BufferAttribute,
  GLSL3,
  Mesh,
  NoBlending,
  RawShaderMaterial,
} from 'three';

// One triangle that covers clip space.
const CORNERS = [-1, -1, 0, 3, -1, 0, -1, 3, 0];

const vertexShader = /* glsl */ `
in vec3 position;
out vec2 screenUv;

void main() {
  screenUv = position.xy * 0.5 + 0.5;
  gl_Position = vec4(position, 1.0);
}
`;

/** Runs `fragmentShader`, whose input is `screenUv`, on each pixel of the current render target. */
export class ScreenPass {
  constructor({fragmentShader, uniforms}) {
    this.uniforms = uniforms;
    this.mesh = new Mesh(
      new BufferGeometry().setAttribute(
        'position',
        new Float32BufferAttribute(CORNERS, 3),
      ),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        uniforms,
        blending: NoBlending,
        depthTest: false,
      }),
    );
    this.mesh.frustumCulled = false;
    this.camera = new Camera();
    // The shader reads no matrix, so three need not update one in every frame.
    this.mesh.matrixWorldAutoUpdate = false;
    this.camera.matrixWorldAutoUpdate = false;
  }

  drawPass(renderer) {
    renderer.render(this.mesh, this.camera);
  }

  dispose() {
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
  }
}
