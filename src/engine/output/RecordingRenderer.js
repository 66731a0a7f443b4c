import {mapValues} from 'es-toolkit/object';
import {WebGLRenderer} from 'three';

/** Returns the bound methods and the other properties of `gl`, with inherited ones. */
function copyMembers(gl) {
  const methods = {};
  const values = {};
  for (const name in gl) {
    if (typeof gl[name] === 'function') {
      methods[name] = gl[name].bind(gl);
    } else {
      values[name] = gl[name];
    }
  }
  return {methods, values};
}

/**
 * A WebGLRenderer whose GL calls can be recorded, like a WebGPU render bundle.
 * `gl` is the canvas's context, and `getContext()` returns three's facade of it.
 */
export class RecordingRenderer extends WebGLRenderer {
  constructor({canvas, ...contextAttributes}) {
    const gl = canvas.getContext('webgl2', contextAttributes);
    const {methods, values} = copyMembers(gl);
    super({canvas, context: {...values, ...methods}});
    this.gl = gl;
    this.recordedCalls = [];
    this.directMethods = methods;
    this.recordingMethods = mapValues(methods, method => (...args) => {
      this.recordedCalls.push(method.bind(null, ...args));
      return method(...args);
    });
  }

  /**
   * Runs `drawPasses`, and returns a function that repeats its GL calls. Array
   * arguments are held by reference, so a replay uploads their current content.
   */
  recordCalls(drawPasses) {
    const calls = [];
    this.recordedCalls = calls;
    Object.assign(this.getContext(), this.recordingMethods);
    try {
      drawPasses();
    } finally {
      Object.assign(this.getContext(), this.directMethods);
    }
    return () => {
      for (let index = 0; index < calls.length; index++) {
        calls[index]();
      }
    };
  }
}
