import {Canvas, useThree} from '@react-three/fiber/native';
import {memo, useEffect, useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {RecordingRenderer} from '../../../../engine/output';
import {useIsActive, useServices} from '../../../../services';
import {connectRenderer} from '../../scene/connectRenderer';

// expo-gl reports neither a resized drawing buffer nor the resumption of drawing
// in the foreground. Each follows its cause within a few frames.
const BUFFER_RESET_FRAME_COUNT = 12;

class MultipassRenderer extends RecordingRenderer {
  constructor(parameters) {
    super(parameters);
    this.renderWithoutPresenting = this.render;
  }
}

const createRenderer = parameters => new MultipassRenderer(parameters);

// React Three Fiber makes each `render` present, but a frame has several passes.
function disableAutoPresent({gl: renderer}) {
  renderer.render = renderer.renderWithoutPresenting;
}

function FrameLoop({scene, isActive}) {
  const {appState, graphics} = useServices();
  const renderer = useThree(state => state.gl);
  const size = useThree(state => state.size);

  useLayoutEffect(() => {
    scene.setViewport(size);
    if (isActive) {
      scene.requestFrames(BUFFER_RESET_FRAME_COUNT);
    }
  }, [isActive, scene, size]);

  useEffect(
    () => connectRenderer({scene, renderer, appState, graphics}),
    [appState, graphics, renderer, scene],
  );

  return null;
}

/** Draws `scene` on a transparent canvas, only when the scene requests it. */
export const SceneCanvas = memo(function SceneCanvas({scene}) {
  const isActive = useIsActive();
  // A new renderer queries GL, which on iOS blocks while the app is inactive.
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) {
    setHasBeenActive(true);
  }

  return (
    hasBeenActive && (
      <Canvas
        flat
        frameloop="never"
        gl={createRenderer}
        onCreated={disableAutoPresent}
        scene={scene}
        camera={scene.getCamera()}
        pointerEvents="none"
        style={styles.canvas}>
        <FrameLoop scene={scene} isActive={isActive} />
      </Canvas>
    )
  );
});

const styles = StyleSheet.create({
  canvas: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
