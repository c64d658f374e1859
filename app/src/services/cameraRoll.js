// Adds photos to the phone's library, with permission to add and none to look.
import { Asset, requestPermissionsAsync } from 'expo-media-library';

const WRITE_ONLY = true;

export const cameraRoll = {
  async save(uris) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (!granted) return false;
    // One at a time, so that the library shows them in the listing's order.
    for (const uri of uris) await Asset.create(uri);
    return true;
  },
};
