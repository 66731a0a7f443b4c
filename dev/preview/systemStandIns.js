import {createBrowserFileStore} from './browserFileStore';
import {getSetting, subscribeToSetting} from './previewSettings';

function createSecureStorage() {
  const files = createBrowserFileStore('keychain');
  return {
    getItem: async key =>
      (await files.hasFile(key)) ? files.readText(key) : null,
    setItem: files.writeText,
    removeItem: files.removePath,
  };
}

/** The Escape key stands in for Android's back button. */
function createBackButton() {
  let listeners = [];
  window.addEventListener('keydown', event => {
    if (event.key === 'Escape' && !document.querySelector('[aria-modal]')) {
      listeners.at(-1)?.();
    }
  });
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}

function downloadFile(uri) {
  Object.assign(document.createElement('a'), {href: uri, download: ''}).click();
}

function isOnline() {
  return !getSetting('isOffline');
}

/** Stand-ins for the phone's system services. Effects are appended to `events`. */
export function createSystemStandIns(events) {
  async function recordEvent(type, details) {
    events.push({type, ...details});
  }

  return {
    backButton: createBackButton(),
    secureStorage: createSecureStorage(),
    network: {
      isOnline,
      subscribe: listener =>
        subscribeToSetting('isOffline', () => listener(isOnline())),
    },
    permissions: {
      getCameraStatus: async () => getSetting('cameraPermission'),
      requestCamera: async () => getSetting('cameraPermission'),
      openSettings: () => recordEvent('openSettings'),
    },
    haptics: {
      playSelection: () => recordEvent('playSelection'),
      playImpact: () => recordEvent('playImpact'),
      playSuccess: () => recordEvent('playSuccess'),
    },
    printing: {
      // A web page cannot write a PDF, so the file holds the HTML.
      async savePdf(html, page) {
        recordEvent('savePdf', {html, page});
        return URL.createObjectURL(new Blob([html], {type: 'text/html'}));
      },
    },
    sharing: {
      shareText: text => recordEvent('shareText', {text}),
      async copyText(text) {
        await navigator.clipboard.writeText(text);
        recordEvent('copyText', {text});
      },
      async shareFile(uri, mimeType) {
        downloadFile(uri);
        recordEvent('shareFile', {uri, mimeType});
      },
    },
    screenLock: {
      preventSleep() {
        recordEvent('preventSleep');
        return () => {
          recordEvent('allowSleep');
        };
      },
    },
  };
}
