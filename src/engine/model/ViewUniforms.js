import {Matrix4} from 'three';

/** Declares the matrices of ViewUniforms in a vertex shader. */
export const viewMatrixDeclarations = /* glsl */ `
uniform mat4 viewMatrices[3];
#define projectionMatrix viewMatrices[0]
#define modelViewMatrix viewMatrices[1]
#define modelMatrix viewMatrices[2]
`;

/** Declares the vectors of ViewUniforms in a fragment shader. */
export const viewVectorDeclarations = /* glsl */ `
uniform vec3 viewVectors[3];
#define viewUpVector viewVectors[0]
#define cameraWorldPoint viewVectors[1]
#define sectionDepth viewVectors[2]
`;

/**
 * All uniforms of an object that depend on the camera or on its own pose. They are flat
 * arrays, which three passes to GL unchanged in every frame, so a replayed frame reads
 * their current values. three's built-in uniforms would keep the recorded ones.
 */
export class ViewUniforms {
  constructor() {
    this.modelViewMatrix = new Matrix4();
    this.matrices = new Float32Array(3 * 16);
    this.vectors = new Float32Array(3 * 3);
    this.uniforms = {
      viewMatrices: {value: this.matrices},
      viewVectors: {value: this.vectors},
    };
  }

  setCamera(camera, modelToWorldMatrix) {
    const {matrices, vectors} = this;
    const {matrixWorldInverse} = camera;
    camera.projectionMatrix.toArray(matrices, 0);
    this.modelViewMatrix
      .multiplyMatrices(matrixWorldInverse, modelToWorldMatrix)
      .toArray(matrices, 16);
    modelToWorldMatrix.toArray(matrices, 32);
    vectors[0] = matrixWorldInverse.elements[4];
    vectors[1] = matrixWorldInverse.elements[5];
    vectors[2] = matrixWorldInverse.elements[6];
    camera.position.toArray(vectors, 3);
  }

  /** The depth of the section plane is `xSlope * x + ySlope * y + offset`, for viewport coordinates from 0 to 1. */
  setSectionDepth(xSlope, ySlope, offset) {
    this.vectors.set([xSlope, ySlope, offset], 6);
  }
}
