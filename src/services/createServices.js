import {createBackendServices} from './backend/createBackendServices';
import {createCrashLog} from './crashLog';
import {createLinkQueue} from './linkQueue';

/** Combines an entry point's device services and Firebase into App's `services`. */
export function createServices({device, firebase}) {
  const crashLog = createCrashLog({files: device.createFileStore('shared')});
  return {
    ...device,
    ...createBackendServices({firebase, device}),
    crashLog,
    linkQueue: createLinkQueue({...device, onError: crashLog.recordError}),
  };
}
