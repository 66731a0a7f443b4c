import {MathUtils, Vector3} from 'three';

const SPEED_METERS_PER_SECOND = 0.9;
const TURN_RADIANS_PER_SECOND = 1;
const ORBIT_RADIANS_PER_PIXEL = 0.005;
const MAX_PITCH_RADIANS = 1.5;
const UP = new Vector3(0, 1, 0);

// Each axis is [negative key, positive key].
const KEY_AXES = {
  x: ['KeyA', 'KeyD'],
  y: ['KeyQ', 'KeyE'],
  z: ['KeyW', 'KeyS'],
  yaw: ['ArrowRight', 'ArrowLeft'],
  pitch: ['ArrowDown', 'ArrowUp'],
};
const MOVEMENT_KEYS = Object.values(KEY_AXES).flat();
const SURFACE_NAMES_BY_KEY = {
  Digit1: 'desk',
  Digit2: 'floor',
  Digit3: 'wall',
  Digit4: 'ceiling',
};
const RIGHT_BUTTON_MASK = 2;

function rotateCamera({rotation}, yawRadians, pitchRadians) {
  rotation.y += yawRadians;
  rotation.x = MathUtils.clamp(
    rotation.x + pitchRadians,
    -MAX_PITCH_RADIANS,
    MAX_PITCH_RADIANS,
  );
}

/**
 * Moves the room's camera by keyboard and right-drag, and returns a function
 * that detaches. It listens on the window because the app's views cover the room.
 */
export function attachCameraInput({updateCamera, lookAt, getFocusDistance}) {
  const pressedKeys = new Set();
  let frameId = null;
  let orbitRadiusMeters = 1;

  function getAxisValue(axis) {
    const [negativeKey, positiveKey] = KEY_AXES[axis];
    return (
      Number(pressedKeys.has(positiveKey)) -
      Number(pressedKeys.has(negativeKey))
    );
  }

  function applyKeys(elapsedSeconds) {
    updateCamera(camera => {
      const direction = new Vector3(
        ...['x', 'y', 'z'].map(getAxisValue),
      ).applyAxisAngle(UP, camera.rotation.y);
      camera.position.addScaledVector(
        direction,
        SPEED_METERS_PER_SECOND * elapsedSeconds,
      );
      const turnRadians = TURN_RADIANS_PER_SECOND * elapsedSeconds;
      rotateCamera(
        camera,
        getAxisValue('yaw') * turnRadians,
        getAxisValue('pitch') * turnRadians,
      );
    });
  }

  function scheduleFrame() {
    const startMs = performance.now();
    frameId = requestAnimationFrame(() => {
      frameId = null;
      if (pressedKeys.size === 0) {
        return;
      }
      scheduleFrame();
      applyKeys((performance.now() - startMs) / 1000);
    });
  }

  function handleKeyDown({code, target, ctrlKey, metaKey}) {
    if (
      ctrlKey ||
      metaKey ||
      target.matches('input, textarea, [role=slider]')
    ) {
      return;
    }
    if (code in SURFACE_NAMES_BY_KEY) {
      lookAt(SURFACE_NAMES_BY_KEY[code]);
    }
    if (!MOVEMENT_KEYS.includes(code)) {
      return;
    }
    pressedKeys.add(code);
    if (frameId === null) {
      scheduleFrame();
    }
  }

  function handlePointerDown({buttons}) {
    if (buttons === RIGHT_BUTTON_MASK) {
      orbitRadiusMeters = getFocusDistance();
    }
  }

  function handlePointerMove({buttons, movementX, movementY}) {
    if (buttons !== RIGHT_BUTTON_MASK) {
      return;
    }
    updateCamera(camera => {
      camera.translateZ(-orbitRadiusMeters);
      rotateCamera(
        camera,
        -movementX * ORBIT_RADIANS_PER_PIXEL,
        -movementY * ORBIT_RADIANS_PER_PIXEL,
      );
      camera.translateZ(orbitRadiusMeters);
    });
  }

  const abortController = new AbortController();
  const listenersByType = {
    keydown: handleKeyDown,
    keyup: ({code}) => pressedKeys.delete(code),
    blur: () => pressedKeys.clear(),
    pointerdown: handlePointerDown,
    pointermove: handlePointerMove,
    contextmenu: event => event.preventDefault(),
  };
  for (const [type, listener] of Object.entries(listenersByType)) {
    window.addEventListener(type, listener, {
      capture: true,
      signal: abortController.signal,
    });
  }
  return () => {
    abortController.abort();
    cancelAnimationFrame(frameId);
  };
}
