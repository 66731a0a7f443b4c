// React Three Fiber requires three's CommonJS entry, which calls this on load.
// React Native does not define it. Import this file first in every entry point.
process.emitWarning ??= () => {};
