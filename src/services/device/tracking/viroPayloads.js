import {Euler, MathUtils, Matrix4, Quaternion, Vector3} from 'three';

// ViroTrackingStateConstants, and the reasons. Reason 4 is Android's and has no
// constant in Viro 3.0.1.
const STATE_NORMAL = 3;
const STATUSES_BY_REASON = {2: 'tooFast', 3: 'lowDetail', 4: 'tooDark'};

/** `hasTracked` separates start-up from relocalisation, which Viro reports alike. */
export function convertTrackingState({state, reason, hasTracked}) {
  if (state === STATE_NORMAL) {
    return 'normal';
  }
  return STATUSES_BY_REASON[reason] ?? (hasTracked ? 'lost' : 'initializing');
}

/** Returns null for the identity rotation that Android sends while it cannot track. */
export function convertCameraTransform({position, forward, up}) {
  if (forward[2] === -1 && up[1] === 1) {
    return null;
  }
  const rotation = new Matrix4().lookAt(
    new Vector3(),
    new Vector3(...forward),
    new Vector3(...up),
  );
  return {
    position,
    quaternion: new Quaternion().setFromRotationMatrix(rotation).toArray(),
  };
}

function convertRotation(rotationDegrees) {
  const [x, y, z] = rotationDegrees.map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(x, y, z, 'ZYX'));
}

/** Returns null for ARCore's last known pose. iOS sends no `trackingMethod`. */
export function convertImageAnchor({
  position,
  rotation,
  trackingMethod = 'tracking',
}) {
  if (trackingMethod !== 'tracking') {
    return null;
  }
  return {position, quaternion: convertRotation(rotation).toArray()};
}

// Viro declares `vertices` optional.
function getLocalOutline({vertices = [], width, height}) {
  if (vertices.length >= 3) {
    return vertices;
  }
  const [x, z] = [width / 2, height / 2];
  return [
    [-x, 0, z],
    [x, 0, z],
    [x, 0, -z],
    [-x, 0, -z],
  ];
}

const KINDS_BY_ALIGNMENT = {Vertical: 'wall', HorizontalDownward: 'ceiling'};
const KINDS_BY_ARKIT_CLASS = {
  Ceiling: 'ceiling',
  Floor: 'floor',
  Seat: 'table',
  Table: 'table',
};

// Only iOS sends 'Horizontal'. On Android, Viro labels every upward plane 'Floor'.
function getPlaneKind({alignment, classification}) {
  const kind =
    alignment === 'Horizontal'
      ? KINDS_BY_ARKIT_CLASS[classification]
      : KINDS_BY_ALIGNMENT[alignment];
  return kind ?? null;
}

/** The plane's `kind` is null if the platform has not classified it. */
export function convertPlaneAnchor(anchor) {
  const {anchorId, alignment} = anchor;
  const position = new Vector3(...anchor.position);
  const quaternion = convertRotation(anchor.rotation);
  const outline = getLocalOutline(anchor).map(vertex =>
    new Vector3(...vertex).applyQuaternion(quaternion).add(position),
  );
  // anchor.center is in world space on iOS and always zero on Android.
  const center = outline
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(outline.length);
  const isVertical = alignment === 'Vertical';
  const normal = new Vector3(0, 1, 0);
  if (isVertical) {
    normal.applyQuaternion(quaternion).setY(0).normalize();
  }
  return {
    id: anchorId,
    kind: getPlaneKind(anchor),
    orientation: isVertical ? 'vertical' : 'horizontal',
    center: center.toArray(),
    normal: normal.toArray(),
    outline: outline.map(point => point.toArray()),
  };
}
