// One triangle that covers the viewport. The photo point stays homogeneous until
// the fragment stage, which makes its interpolation perspective-correct.
const VERTEX_SHADER = `#version 300 es
uniform mat3 patchToPhotoMatrix;
out vec3 photoPoint;
void main() {
  vec2 patchPoint = vec2(gl_VertexID == 1 ? 3.0 : -1.0, gl_VertexID == 2 ? 3.0 : -1.0);
  photoPoint = patchToPhotoMatrix * vec3(patchPoint, 1.0);
  gl_Position = vec4(patchPoint, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform sampler2D photo;
in vec3 photoPoint;
out vec4 color;
void main() {
  color = vec4(textureProj(photo, photoPoint).rgb, 1.0);
}`;

function createProgram(gl) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(
      `The rectification program failed to link: ${gl.getProgramInfoLog(program)}`,
    );
  }
  return program;
}

function bindNewFramebuffer(gl, sizePixels) {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, sizePixels, sizePixels);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(
    gl.FRAMEBUFFER,
    gl.COLOR_ATTACHMENT0,
    gl.TEXTURE_2D,
    texture,
    0,
  );
  return framebuffer;
}

function bindPhotoTexture(gl, imageSource) {
  gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
  gl.texImage2D(
    gl.TEXTURE_2D,
    0,
    gl.RGBA,
    gl.RGBA,
    gl.UNSIGNED_BYTE,
    imageSource,
  );
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
}

/**
 * Warps a photo so that a surface patch appears head-on. `gl` is a new WebGL 2
 * context that the caller destroys, and `imageSource` is whatever its
 * texImage2D accepts. Returns the framebuffer and its RGBA `pixels`, bottom row
 * first.
 */
export function drawRectifiedPatch(
  gl,
  {imageSource, patchToPhotoMatrix, sizePixels},
) {
  const framebuffer = bindNewFramebuffer(gl, sizePixels);
  bindPhotoTexture(gl, imageSource);
  const program = createProgram(gl);
  gl.useProgram(program);
  gl.uniformMatrix3fv(
    gl.getUniformLocation(program, 'patchToPhotoMatrix'),
    false,
    new Float32Array(patchToPhotoMatrix),
  );
  gl.viewport(0, 0, sizePixels, sizePixels);
  gl.drawArrays(gl.TRIANGLES, 0, 3);

  const pixels = new Uint8Array(sizePixels * sizePixels * 4);
  gl.readPixels(
    0,
    0,
    sizePixels,
    sizePixels,
    gl.RGBA,
    gl.UNSIGNED_BYTE,
    pixels,
  );
  return {framebuffer, pixels};
}
