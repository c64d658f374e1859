import { useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { CAPTURE_SIZE } from '../services/pictures';
import { UserError } from '../utils/errors';
import useAccount from './useAccount';
import useAfterPaint from './useAfterPaint';

const WARM_UP_TRIES = 40;
const WARM_UP_PAUSE_MS = 50;

// A camera can report itself ready a moment before its first frame.
async function capture(view, triesLeft = WARM_UP_TRIES) {
  try {
    return await view.takePictureAsync({ quality: 0.85, imageType: 'jpg', shutterSound: false });
  } catch (cause) {
    if (cause.code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0) {
      throw new UserError('The camera couldn’t take that photo. Try again.', { cause });
    }
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return capture(view, triesLeft - 1);
  }
}

/**
 * The live camera, which runs only while its screen is in front. `obstacle` is why it can't: 'unasked',
 * 'denied' or 'broken'. `viewProps` are for the CameraView, and null while there should be none.
 */
export default function useCamera() {
  const { connection } = useAccount();
  const [permission, askPermission, readPermission] = useCameraPermissions();
  const focused = useAfterPaint(useIsFocused());
  const view = useRef(null);
  const [state, setState] = useState('starting');
  const [torch, setTorch] = useState(false);

  // The user may come back from the system's settings with the permission changed.
  useEffect(() => connection.onWake(readPermission), [connection, readPermission]);
  if (!focused && state !== 'starting') setState('starting');

  function obstacle() {
    if (permission && !permission.granted) return permission.status === 'undetermined' ? 'unasked' : 'denied';
    return state === 'broken' ? 'broken' : null;
  }

  const viewProps = {
    ref: view,
    pictureSize: `${CAPTURE_SIZE.long}x${CAPTURE_SIZE.short}`,
    enableTorch: torch,
    onCameraReady: () => setState((before) => (before === 'broken' ? before : 'ready')),
    onMountError: () => setState('broken'),
  };

  return {
    obstacle: obstacle(),
    ready: state === 'ready' && !obstacle(),
    viewProps: focused && permission?.granted && state !== 'broken' ? viewProps : null,
    torch,
    toggleTorch: () => setTorch(!torch),
    canAskAgain: permission?.canAskAgain,
    askPermission,
    restart: () => setState('starting'),
    capture: () => capture(view.current),
  };
}
