// Puts sample pictures behind the browser's camera and file chooser, so that Expo's own camera and picker still run.
import { CAPTURE_SIZE } from '../../../app/src/services/pictures';
import { pictureUrl } from './addresses';
import { blobAt } from './blobs';
import { storedValue } from './storedValue';

const FIRST_SAMPLE = 'flannel-shirt';
const TICK_MS = 50;
const EAGER_TICKS = 4;
const TICKS_A_FRAME = 20;

const cameraChoice = storedValue('camera', null);
let scene;

// A phone's camera delivers only as many pixels as the app asks for. Expo's browser camera passes no size on.
async function loadScene(url) {
  const whole = await createImageBitmap(await blobAt(url));
  const scale = Math.min(
    1,
    Math.sqrt((CAPTURE_SIZE.long * CAPTURE_SIZE.short) / (whole.width * whole.height)),
  );
  return createImageBitmap(whole, { resizeWidth: Math.round(whole.width * scale), resizeQuality: 'high' });
}

/** Each has `chosen()`, a sample's id or null for the real thing, and `show(id)`. */
export const camera = {
  chosen: cameraChoice.get,
  /** `url` shows another picture until the page is reloaded. */
  async show(id, url = pictureUrl(id)) {
    const changesDevice = !id || !cameraChoice.get();
    cameraChoice.set(id);
    if (changesDevice) window.location.reload();
    else scene = await loadScene(url);
  },
};

const libraryChoice = storedValue('library', null);
export const library = { chosen: libraryChoice.get, show: libraryChoice.set };

async function filmScene() {
  const first = scene ?? (await loadScene(pictureUrl(camera.chosen())));
  scene ??= first;
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { alpha: false });
  function draw() {
    const { width, height } = scene;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    context.drawImage(scene, 0, 0);
  }

  // The stream opens with whatever is on the canvas.
  draw();
  const stream = canvas.captureStream();
  const [track] = stream.getVideoTracks();
  // expo-camera mirrors any camera that doesn't say it faces away.
  track.getSettings = () => ({ width: scene.width, height: scene.height, facingMode: 'environment' });

  let drawn;
  let age = 0;
  (function tick() {
    if (track.readyState === 'ended') return;
    age = scene === drawn ? age + 1 : 0;
    drawn = scene;
    // A still picture needs few frames, and each one costs a browser with no GPU dearly.
    if (age < EAGER_TICKS || age % TICKS_A_FRAME === 0) draw();
    setTimeout(tick, TICK_MS);
  })();
  return stream;
}

function standBehindCamera() {
  const { mediaDevices, permissions } = navigator;
  const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices);
  const askBrowser = permissions.query.bind(permissions);

  async function showsSample() {
    if (camera.chosen()) return true;
    const hasWebcam = (await mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'videoinput');
    if (!hasWebcam) cameraChoice.set(FIRST_SAMPLE);
    return !hasWebcam;
  }

  mediaDevices.getUserMedia = async (wanted) => ((await showsSample()) ? filmScene() : openWebcam(wanted));
  permissions.query = async (wanted) =>
    wanted.name === 'camera' && (await showsSample()) ? { state: 'granted' } : askBrowser(wanted);
}

async function answerChooser({ target: input }) {
  if (!input.matches('input[type=file][accept*=image]')) return;
  const id = (input.hasAttribute('capture') ? camera : library).chosen();
  if (!id) return;
  // The picker's click can't be cancelled, but a disabled input opens no chooser.
  input.disabled = true;
  const picked = new DataTransfer();
  picked.items.add(new File([await blobAt(pictureUrl(id))], `${id}.jpg`, { type: 'image/jpeg' }));
  input.files = picked.files;
  input.dispatchEvent(new Event('change'));
}

export function offerSamplePictures() {
  standBehindCamera();
  document.addEventListener('click', answerChooser, { capture: true });
}
