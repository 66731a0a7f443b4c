/** The part of WebGLRenderer that offscreen passes use. `render` is a mock. */
export function createTestRenderer() {
  let renderTarget = null;
  return {
    render: jest.fn(),
    getPixelRatio: () => 3,
    getSize: size => size.set(400, 800),
    getRenderTarget: () => renderTarget,
    setRenderTarget(target) {
      renderTarget = target;
    },
  };
}
