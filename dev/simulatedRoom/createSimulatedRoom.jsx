import {Vector3} from 'three';
import {hasCameraMoved} from '../../src/engine/pins';
import {createTrackingState} from '../../src/services/device/tracking/createTrackingState';
import {getSetting, subscribeToSetting} from '../preview/previewSettings';
import {attachCameraInput} from './attachCameraInput';
import {loadImage, readGrayImage, rectifyPhoto} from './browserImages';
import {createHandheldCamera} from './createHandheldCamera';
import {createRoomRenderer} from './createRoomRenderer';
import {createWorldFrame} from './createWorldFrame';
import {findImageTarget, TEMPLATE_SIZE_PIXELS} from './findImageTarget';
import {getSurfaceOutline, SURFACES, VIEWPOINTS} from './roomLayout';
import {RoomView} from './RoomView';

// Half of a 62° field of view along the screen's longer side, as on a phone.
const HALF_FRUSTUM_LENGTH = 0.6;
const NEAR_METERS = 0.05;
const FAR_METERS = 20;
const SCAN_STEP_COUNT = 4;
const SCAN_STEP_MS = 200;
const DETECTION_INTERVAL_MS = 150;
// As on a phone, the ceiling is detected only once the camera has pointed up.
const MIN_CEILING_VIEW_Y = 0.3;

/**
 * Returns `tracking`, the same interface as the phone's Viro adapter, and
 * `controls`, with which tests move the camera and cause faults.
 */
export function createSimulatedRoom() {
  const {reader, publishValue, resetValues} = createTrackingState();
  let worldFrame = createWorldFrame();
  let renderer = null;
  let scanStep = 0;
  let forcedStatus = null;
  let isSupported = true;
  let roomPose = null;
  let isCeilingDetected = false;
  const {camera, setPanSpeed, updateCamera, updateFrameTimer} =
    createHandheldCamera({
      getSetting,
      onImage: () => renderer?.requestFrame(),
      onPose(pose) {
        roomPose = pose;
        publishCamera();
        detectCeiling();
      },
    });
  subscribeToSetting('tremorDegrees', updateFrameTimer);

  function publishCamera() {
    if (!renderer) {
      return;
    }
    const status = forcedStatus ?? (scanStep > 0 ? 'normal' : 'initializing');
    if (status === 'normal' && roomPose) {
      publishValue('pose', worldFrame.convertPoseToWorld(roomPose));
    }
    publishValue('status', status);
  }

  function detectCeiling() {
    const viewY = camera.getWorldDirection(new Vector3()).y;
    if (!isCeilingDetected && scanStep > 0 && viewY > MIN_CEILING_VIEW_Y) {
      isCeilingDetected = true;
      publishPlanes();
    }
  }

  function publishPlanes() {
    const surfaces = Object.entries(SURFACES).filter(
      ([name]) => name !== 'ceiling' || isCeilingDetected,
    );
    const planes = surfaces.map(([name, {kind, normal}]) => {
      const outline = getSurfaceOutline(name, scanStep / SCAN_STEP_COUNT).map(
        worldFrame.convertPointToWorld,
      );
      return {
        id: name,
        kind,
        orientation: kind === 'wall' ? 'vertical' : 'horizontal',
        center: outline[0].map((value, axis) => (value + outline[2][axis]) / 2),
        normal: worldFrame.convertDirectionToWorld(normal),
        outline,
      };
    });
    publishValue('planes', planes);
  }

  function setCamera({position, target}) {
    updateCamera(steadyCamera => {
      steadyCamera.position.set(...position);
      steadyCamera.lookAt(...target);
    });
  }

  function lookAt(surfaceName) {
    setCamera(VIEWPOINTS[surfaceName]);
  }

  function resizeView({width, height}) {
    if (width === 0 || height === 0) {
      return;
    }
    const right = (HALF_FRUSTUM_LENGTH * width) / Math.max(width, height);
    const top = (right * height) / width;
    const nearEdges = [-right, right, top, -top].map(
      edge => edge * NEAR_METERS,
    );
    camera.projectionMatrix.makePerspective(
      ...nearEdges,
      NEAR_METERS,
      FAR_METERS,
    );
    camera.projectionMatrixInverse.copy(camera.projectionMatrix).invert();
    renderer.setSize(width, height);
    renderer.requestFrame();
    publishValue('projection', {left: -right, right, top, bottom: -top});
  }

  function startSession(container) {
    worldFrame = createWorldFrame();
    renderer = createRoomRenderer(container, camera);
    const resizeObserver = new ResizeObserver(([entry]) =>
      resizeView(entry.contentRect),
    );
    resizeObserver.observe(container);
    const detachInput = attachCameraInput({
      updateCamera,
      lookAt,
      getFocusDistance: renderer.getFocusDistance,
    });
    const scanTimer = setInterval(() => {
      if (forcedStatus !== null && forcedStatus !== 'normal') {
        return;
      }
      scanStep += 1;
      publishCamera();
      publishPlanes();
      detectCeiling();
      if (scanStep === SCAN_STEP_COUNT) {
        clearInterval(scanTimer);
      }
    }, SCAN_STEP_MS);
    publishCamera();

    return () => {
      clearInterval(scanTimer);
      detachInput();
      resizeObserver.disconnect();
      renderer.dispose();
      renderer = null;
      scanStep = 0;
      isCeilingDetected = false;
      resetValues();
    };
  }

  function watchImageTarget({uri, widthMeters}, listener) {
    let template = null;
    let previousPose = null;
    let searchedPose = null;
    let match = null;
    loadImage(uri).then(
      image => {
        template = readGrayImage(
          image,
          TEMPLATE_SIZE_PIXELS,
          TEMPLATE_SIZE_PIXELS,
        );
      },
      error => console.warn(`The image target did not load: ${error.message}`),
    );

    // A search costs a frame read-back, so it runs once per camera stop.
    const timer = setInterval(() => {
      const pose = reader.getPose();
      const isSteady =
        pose && previousPose && !hasCameraMoved(previousPose, pose);
      previousPose = pose;
      if (!template || !isSteady || reader.getStatus() !== 'normal') {
        return;
      }
      if (!searchedPose || hasCameraMoved(searchedPose, pose)) {
        searchedPose = pose;
        match = findImageTarget({
          frame: renderer.captureGrayImage(),
          camera,
          template,
          widthMeters,
        });
      }
      if (match) {
        listener(worldFrame.convertPoseToWorld(match));
      }
    }, DETECTION_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Like Viro with a depth sensor, it reports only when the camera moves. */
  function watchCenterHits(listener) {
    return reader.subscribe('pose', () => {
      const roomPoint = renderer?.findCenterHit()?.point.toArray();
      listener(
        roomPoint
          ? [
              {
                source: 'depth',
                point: worldFrame.convertPointToWorld(roomPoint),
              },
            ]
          : [],
      );
    });
  }

  lookAt('desk');

  const tracking = {
    ...reader,
    checkSupport: async () => isSupported,
    CameraView: () => <RoomView startSession={startSession} />,
    capturePhoto: async () => ({
      uri: renderer.captureUri(),
      pose: reader.getPose(),
      projection: reader.getProjection(),
    }),
    rectifyPhoto,
    watchCenterHits,
    watchImageTarget,
  };

  const controls = {
    surfaces: SURFACES,
    viewpoints: VIEWPOINTS,
    lookAt,
    setCamera,
    setPanSpeed,
    isScanComplete: () => scanStep === SCAN_STEP_COUNT,
    convertWorldToRoom: point => worldFrame.convertPointToRoom(point),
    convertRoomToWorld: point => worldFrame.convertPointToWorld(point),
    convertRoomToScreen(point) {
      const {x, y} = new Vector3(...point).project(camera);
      const {left, top, width, height} = renderer.getScreenRect();
      return {x: left + ((1 + x) / 2) * width, y: top + ((1 - y) / 2) * height};
    },
    setStatus(status) {
      forcedStatus = status;
      publishCamera();
    },
    setSupported(value) {
      isSupported = value;
    },
  };

  return {tracking, controls};
}
