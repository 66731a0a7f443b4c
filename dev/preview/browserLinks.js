import {EventEmitter} from 'eventemitter3';

const FRAME_STYLE =
  'position:fixed;inset:0;z-index:99999;width:100%;height:100%;border:0;background:#fff';
const CLOSE_BUTTON_STYLE =
  'position:fixed;top:8px;right:8px;z-index:100000;height:44px;padding:0 14px;border:0;border-radius:22px';

/**
 * A full-screen frame stands in for the phone's browser, and public/cad-link.html
 * for the app's URL scheme. `?link=<URL>` starts the preview from a link.
 */
export function createBrowserLinks() {
  const events = new EventEmitter();
  const frame = document.createElement('iframe');
  frame.title = 'Browser';
  frame.style.cssText = FRAME_STYLE;
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close browser';
  closeButton.style.cssText = CLOSE_BUTTON_STYLE;
  closeButton.addEventListener('click', closeBrowser);

  function closeBrowser() {
    frame.remove();
    closeButton.remove();
  }

  function receiveLink(url) {
    closeBrowser();
    events.emit('link', url);
  }

  window.addEventListener('message', ({source, data}) => {
    if (frame.isConnected && source === frame.contentWindow) {
      receiveLink(data);
    }
  });

  return {
    receiveLink,
    takeLaunchUrl: () => new URLSearchParams(location.search).get('link'),
    async openUrl(url) {
      frame.src = url;
      document.body.append(frame, closeButton);
    },
    subscribe(listener) {
      events.on('link', listener);
      return () => events.off('link', listener);
    },
  };
}
