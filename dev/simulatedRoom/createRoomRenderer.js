import {Raycaster, Vector2, WebGLRenderer} from 'three';
import {readGrayImage} from './browserImages';
import {createRoomScene} from './createRoomScene';

const MAX_PIXEL_RATIO = 2;

/** Draws the room into a canvas that fills `container`, only on request. */
export function createRoomRenderer(container, camera) {
  const scene = createRoomScene();
  const renderer = new WebGLRenderer({antialias: true});
  renderer.setPixelRatio(Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO));
  const canvas = container.appendChild(renderer.domElement);
  let frameId = null;

  // The drawing buffer is readable only in the task that drew it.
  function drawFrame() {
    cancelAnimationFrame(frameId);
    frameId = null;
    renderer.render(scene, camera);
    return canvas;
  }

  function findCenterHit() {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2(), camera);
    return raycaster.intersectObject(scene)[0];
  }

  return {
    setSize: (width, height) => renderer.setSize(width, height),
    getScreenRect: () => canvas.getBoundingClientRect(),
    requestFrame() {
      frameId ??= requestAnimationFrame(drawFrame);
    },
    captureUri: () => drawFrame().toDataURL('image/jpeg'),
    captureGrayImage() {
      const {width, height} = renderer.getSize(new Vector2());
      return readGrayImage(drawFrame(), width >> 1, height >> 1);
    },
    /** Metres to what is at the screen's centre. */
    getFocusDistance: () => findCenterHit()?.distance ?? 1,
    findCenterHit,
    dispose() {
      cancelAnimationFrame(frameId);
      renderer.dispose();
      renderer.forceContextLoss();
      canvas.remove();
    },
  };
}
