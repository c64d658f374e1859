// Chromium calls a camera's video ready a moment before it can be drawn, and a photo taken then is black.
// expo-camera goes by `readyState`, so on this page that waits for the first frame.
function hasFrame(video) {
  const probe = new OffscreenCanvas(1, 1).getContext('2d');
  probe.drawImage(video, 0, 0);
  const [, , , alpha] = probe.getImageData(0, 0, 1, 1).data;
  return alpha > 0;
}

export function holdVideosUntilFirstFrame() {
  Object.defineProperty(HTMLVideoElement.prototype, 'readyState', {
    configurable: true,
    get() {
      const state = Reflect.get(HTMLMediaElement.prototype, 'readyState', this);
      return state > this.HAVE_METADATA && !hasFrame(this) ? this.HAVE_METADATA : state;
    },
  });
}
