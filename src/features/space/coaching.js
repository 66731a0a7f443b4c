/** The hint for each degraded tracking status. */
export const TRACKING_HINTS = {
  tooDark: {
    icon: 'lightbulb-on-outline',
    title: 'Too dark',
    detail: 'Turn on a light',
  },
  tooFast: {
    icon: 'speedometer',
    title: 'Too fast',
    detail: 'Move your phone more slowly',
  },
  lowDetail: {
    icon: 'texture-box',
    title: 'No surface in view',
    detail: 'Aim at something with more texture',
  },
  lost: {
    icon: 'crosshairs-question',
    title: 'Tracking lost',
    detail: 'Aim back at where you were',
  },
};

const HINTS = {
  scan: {
    icon: 'cellphone',
    title: 'Move slowly',
    detail: 'Looking for a surface',
  },
  download: {
    icon: 'cloud-download-outline',
    title: 'Getting your model',
    detail: 'Surface found',
  },
  tap: {icon: 'gesture-tap', title: 'Tap to place', detail: 'Surface found'},
  mount: {
    icon: 'gesture-tap',
    title: 'Tap to place',
    detail: 'It will move with the model it’s on',
  },
  wallStart: {
    icon: 'wall',
    title: 'Tap the foot of the wall',
    detail: 'Where it meets the floor',
  },
  wallEnd: {
    icon: 'wall',
    title: 'Tap a second point',
    detail: 'Further along the same wall',
  },
};

const AIM_HINTS = {
  any: {
    title: 'Aim at a surface',
    detail: 'A floor, desk, wall, ceiling or model',
  },
  floor: {
    title: 'Aim at a floor or desk',
    detail: 'This layout needs one',
  },
  wall: {title: 'Aim at a wall', detail: 'This layout needs one'},
  ceiling: {title: 'Aim at the ceiling', detail: 'This layout hangs from one'},
};

/** Returns the `{icon, title, detail}` that leads the user to the next step of placing. */
export function getCoachingHint({
  trackingStatus,
  hasSurface,
  hasPreview,
  isMounting,
  isLoading,
  surfaceKind,
  wallMarking,
}) {
  if (trackingStatus in TRACKING_HINTS) {
    return TRACKING_HINTS[trackingStatus];
  }
  if (!hasSurface) {
    return HINTS.scan;
  }
  if (wallMarking) {
    return wallMarking.startPoint ? HINTS.wallEnd : HINTS.wallStart;
  }
  if (hasPreview) {
    return isMounting ? HINTS.mount : HINTS.tap;
  }
  if (isLoading) {
    return HINTS.download;
  }
  return {icon: 'crosshairs', ...AIM_HINTS[surfaceKind]};
}
