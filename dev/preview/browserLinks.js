import {EventEmitter} from 'eventemitter3';

const FRAME_STYLE =
  'position:fixed;inset:0;z-index:99999;width:100%;height:100%;border:0;background:#fff';

/**
 * A full-screen frame stands in for the phone's browser, and public/cad-link.html
 * for the app's URL scheme. `?link=<URL>` starts the preview from a link.
 */
export function createBrowserLinks() {
  const events = new EventEmitter();
  const frame = document.createElement('iframe');
  frame.title = 'Browser';
  frame.style.cssText = FRAME_STYLE;

  function receiveLink(url) {
    frame.remove();
    events.emit('link', url);
  }

  window.addEventListener('message', ({source, data}) => {
    if (frame.isConnected && source === frame.contentWindow) {
      receiveLink(data);
    }
  });

  return {
    receiveLink,
    createUrl: path => `dryfit://${path}`,
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    async openUrl(url) {
      frame.src = url;
      document.body.append(frame);
    },
    subscribe(listener) {
      events.on('link', listener);
      return () => events.off('link', listener);
    },
  };
}
