/** Patches XMLHttpRequest and WebSocket. Returns a function that cuts or restores their connections to `apiUrl`. */
export function installOfflineSwitch(apiUrl) {
  const apiSockets = new Set();
  let isOffline = false;

  const isApiUrl = (url) => new URL(url, window.location.href).host === new URL(apiUrl).host;

  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    open(method, url, ...otherArguments) {
      this.isApiRequest = isApiUrl(url);
      super.open(method, url, ...otherArguments);
    }

    send(body) {
      if (isOffline && this.isApiRequest) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
        return;
      }
      super.send(body);
    }
  };

  window.WebSocket = class extends window.WebSocket {
    constructor(url, protocols) {
      if (isOffline && isApiUrl(url)) {
        throw new Error('The offline switch of the preview is on');
      }
      super(url, protocols);
      if (isApiUrl(url)) {
        apiSockets.add(this);
        this.addEventListener('close', () => apiSockets.delete(this));
      }
    }
  };

  return function setIsOffline(nextIsOffline) {
    isOffline = nextIsOffline;
    if (isOffline) {
      apiSockets.forEach((socket) => socket.close());
    }
  };
}
