const DEFAULT_SETTINGS = {
  isOffline: false,
  isDiskFull: false,
  cameraPermission: 'granted',
  signInProvider: 'apple',
  // 'android' has no samples and 16 depth bits. Set it before opening Space.
  glContext: 'ios',
  // The amplitude of hand tremor about two axes.
  tremorDegrees: 0,
  // How long after its camera image a pose arrives.
  poseDelayMs: 0,
  // The system's text size, as a multiple of the default.
  fontScale: 1,
};

const changeEvents = new EventTarget();

/** Reads a setting of the simulated phone. Settings survive a page reload. */
export function getSetting(name) {
  return JSON.parse(sessionStorage.getItem(name)) ?? DEFAULT_SETTINGS[name];
}

export function setSetting(name, value) {
  sessionStorage.setItem(name, JSON.stringify(value));
  changeEvents.dispatchEvent(new Event(name));
}

export function subscribeToSetting(name, listener) {
  changeEvents.addEventListener(name, listener);
  return () => changeEvents.removeEventListener(name, listener);
}
