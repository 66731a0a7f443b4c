import {createBackendServices} from './backend/createBackendServices';
import {createCrashLog} from './crashLog';
import {createLinkQueue} from './linkQueue';

/** Combines an entry point's device services and Firebase into App's `services`. */
export function createServices({device, firebase}) {
  return {
    ...device,
    ...createBackendServices({firebase, device}),
    crashLog: createCrashLog({files: device.createFileStore('shared')}),
    linkQueue: createLinkQueue(device.links),
  };
}
