import {getSetting} from './previewSettings';

export function isAndroidContext() {
  return getSetting('glContext') === 'android';
}

/**
 * Replaces the default framebuffer of `gl` with one that has no samples and 16
 * depth bits. As on a phone, it reaches the screen only at `endFrameEXP`.
 */
function replaceDefaultFramebuffer(gl) {
  const bindFramebuffer = gl.bindFramebuffer.bind(gl);
  const clearBuffers = gl.clear.bind(gl);
  const setDrawBuffers = gl.drawBuffers.bind(gl);
  const backBuffer = gl.createFramebuffer();
  const attachments = [
    {point: gl.COLOR_ATTACHMENT0, format: gl.RGBA8},
    {point: gl.DEPTH_ATTACHMENT, format: gl.DEPTH_COMPONENT16},
  ].map(attachment => ({...attachment, buffer: gl.createRenderbuffer()}));
  let width;
  let height;

  function resizeToCanvas() {
    if (width === gl.drawingBufferWidth && height === gl.drawingBufferHeight) {
      return;
    }
    width = gl.drawingBufferWidth;
    height = gl.drawingBufferHeight;
    for (const {buffer, format} of attachments) {
      gl.bindRenderbuffer(gl.RENDERBUFFER, buffer);
      gl.renderbufferStorage(gl.RENDERBUFFER, format, width, height);
    }
  }

  function presentFrame() {
    const area = [0, 0, width, height];
    bindFramebuffer(gl.READ_FRAMEBUFFER, backBuffer);
    bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
    gl.blitFramebuffer(...area, ...area, gl.COLOR_BUFFER_BIT, gl.NEAREST);
    bindFramebuffer(gl.FRAMEBUFFER, backBuffer);
  }

  resizeToCanvas();
  bindFramebuffer(gl.FRAMEBUFFER, backBuffer);
  for (const {buffer, point} of attachments) {
    gl.framebufferRenderbuffer(gl.FRAMEBUFFER, point, gl.RENDERBUFFER, buffer);
  }
  gl.bindFramebuffer = (target, framebuffer) =>
    bindFramebuffer(target, framebuffer ?? backBuffer);
  gl.drawBuffers = buffers =>
    setDrawBuffers(
      buffers.map(name => (name === gl.BACK ? gl.COLOR_ATTACHMENT0 : name)),
    );
  gl.clear = mask => {
    resizeToCanvas();
    clearBuffers(mask);
  };
  // The setter discards the empty function that expo-gl's web view assigns.
  Object.defineProperty(gl, 'endFrameEXP', {get: () => presentFrame, set() {}});
}

/** Gives each new expo-gl view Android's context while `glContext` is `'android'`. */
export function installAndroidContext() {
  const {prototype} = HTMLCanvasElement;
  const {getContext} = prototype;
  prototype.getContext = function (type, attributes) {
    // The simulated room passes attributes, and expo-gl passes none.
    if (type !== 'webgl2' || attributes) {
      return getContext.call(this, type, attributes);
    }
    if (!isAndroidContext()) {
      // iOS's view has a stencil buffer, which a browser omits by default.
      return getContext.call(this, type, {stencil: true});
    }
    const gl = getContext.call(this, type, {antialias: false, depth: false});
    if (!gl.endFrameEXP) {
      replaceDefaultFramebuffer(gl);
    }
    return gl;
  };
}

/** Resolves to a PNG Blob of the back buffer, whose bytes Android takes as straight alpha. */
export async function takeAndroidSnapshot(gl) {
  const {drawingBufferWidth: width, drawingBufferHeight: height} = gl;
  const image = new ImageData(width, height);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, image.data);
  const bitmap = await createImageBitmap(image, {imageOrientation: 'flipY'});
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.convertToBlob();
}
