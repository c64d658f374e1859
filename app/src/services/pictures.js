// Getting a picture from the library or the system camera, and re-encoding it for keeping.
import { Platform } from 'react-native';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { CHECK_PHOTO_SIDE, LISTING_PHOTO_SIDE } from '@flipwren/common/limits';
import { UserError } from '../utils/errors';

/** What the live camera is asked for: a sixth of a sensor's pixels to encode and shrink, and more than a check sends. */
export const CAPTURE_SIZE = { long: 1920, short: 1080 };
export const FOR_CHECK = { side: CHECK_PHOTO_SIDE, quality: 0.6 };
export const FOR_LISTING = { side: LISTING_PHOTO_SIDE, quality: 0.8 };

const unreadable = (cause) =>
  new UserError('That picture couldn’t be opened. Try another one.', { code: 'BAD_PHOTO', cause });

// iOS answers while its picker is still sliding away, and presents nothing else until it has gone.
const PICKER_CLOSING_MS = Platform.OS === 'ios' ? 600 : 0;
const onceClosed = (assets) => new Promise((resolve) => setTimeout(resolve, PICKER_CLOSING_MS, assets ?? []));

/** Up to `limit` pictures from the library, each `{ uri, width, height }`. None when the user backs out. */
export async function pickPictures(limit = 1) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch((cause) => Promise.reject(unreadable(cause)));
  return onceClosed(assets);
}

/** One picture from the system camera, in a list like `pickPictures`. */
export async function snapPictures() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new UserError('Allow the camera in your phone’s settings, or choose from the library.');
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  return onceClosed(assets);
}

/** A temporary JPEG of the picture: upright, no longer than `side`, and without metadata such as GPS. */
export async function shrinkPicture(picture, { side, quality }) {
  const context = ImageManipulator.manipulate(picture.uri);
  const held = [context];
  const isTooLong = ({ width, height }) => Math.max(width, height) > side;
  async function renderWithinSide(size) {
    if (isTooLong(size)) context.resize(size.width > size.height ? { width: side } : { height: side });
    held.push(await context.renderAsync());
    return held.at(-1);
  }

  try {
    let image = await renderWithinSide(picture);
    // A picker may give no size, or the size before the picture is turned upright.
    if (isTooLong(image)) image = await renderWithinSide(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } catch (cause) {
    throw unreadable(cause);
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
}
