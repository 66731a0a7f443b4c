import {Canvas, useFrame, useThree} from '@react-three/fiber/native';
import {memo, useEffect, useLayoutEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebGLRenderer} from 'three';

import {useIsForeground, useServices} from '../../../../services';

// expo-gl reports neither a resized drawing buffer nor the resumption of drawing
// in the foreground. Each follows its cause within a few frames.
const BUFFER_RESET_FRAME_COUNT = 12;

// React Three Fiber replaces `render` with one that also presents the frame.
// Android's snapshot reads the back buffer, which presenting leaves undefined.
class SnapshotRenderer extends WebGLRenderer {
  constructor(parameters) {
    super(parameters);
    this.renderToBackBuffer = this.render.bind(this);
  }
}

const createRenderer = parameters => new SnapshotRenderer(parameters);

/**
 * expo-gl queues frames without a limit, so a slow GPU would lag ever further
 * behind the camera. iOS does not wait, because there the call blocks the
 * JavaScript thread for as long as the app is inactive.
 */
function waitForQueuedFrames(gl) {
  if (Platform.OS === 'android') {
    gl.flushEXP();
  }
}

function FrameLoop({scene}) {
  const {graphics} = useServices();
  const renderer = useThree(state => state.gl);
  const size = useThree(state => state.size);
  const invalidate = useThree(state => state.invalidate);
  const isForeground = useIsForeground();
  const isCapturing = useRef(false);

  useLayoutEffect(() => {
    scene.setViewport(size);
    if (isForeground) {
      scene.requestFrames(BUFFER_RESET_FRAME_COUNT);
    }
  }, [isForeground, scene, size]);

  useEffect(() => {
    async function captureImage() {
      isCapturing.current = true;
      try {
        renderer.renderToBackBuffer(scene, scene.camera);
        return await graphics.saveSnapshot(renderer.getContext(), {
          format: 'png',
        });
      } finally {
        isCapturing.current = false;
        invalidate();
      }
    }
    return scene.attachCanvas({requestFrame: () => invalidate(), captureImage});
  }, [graphics, invalidate, renderer, scene]);

  useFrame(() => {
    // In the background, iOS blocks a GL query until the app returns.
    if (isCapturing.current || !isForeground) {
      return;
    }
    waitForQueuedFrames(renderer.getContext());
    scene.prepareFrame(performance.now());
    renderer.render(scene, scene.camera);
  }, 1);

  return null;
}

/** Draws `scene` on a transparent canvas, only when the scene asks. */
export const SceneCanvas = memo(function SceneCanvas({scene}) {
  return (
    <Canvas
      flat
      frameloop="demand"
      gl={createRenderer}
      scene={scene}
      camera={scene.camera}
      pointerEvents="none"
      style={styles.canvas}>
      <FrameLoop scene={scene} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
