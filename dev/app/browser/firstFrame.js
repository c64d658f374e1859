// Chromium calls a camera's video ready a moment before it can be drawn, and a photo taken then is black.
// expo-camera goes by `readyState`, so on this page that waits for the first frame.
function hasFrame(video) {
  try {
    new VideoFrame(video).close();
    return true;
  } catch {
    return false;
  }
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
