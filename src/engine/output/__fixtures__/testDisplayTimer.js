export const DISPLAY_FRAME_MS = 17;

/** Fakes the clock, with requestAnimationFrame as React Native's: a timer of one display frame. */
export function installDisplayTimer() {
  jest.useFakeTimers({doNotFake: ['queueMicrotask']});
  global.requestAnimationFrame = callback =>
    setTimeout(callback, DISPLAY_FRAME_MS);
  global.cancelAnimationFrame = timer => clearTimeout(timer);
}
