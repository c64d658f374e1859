// Opens the system's share sheet on a picture.
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { outgoingFile } from './scratchFiles';

export const shareSheet = {
  /** The `result` to ask of view-shot. */
  imageForm: 'tmpfile',

  /** Both systems take the picture's type from the ending of `fileName`. */
  async shareImage(uri, fileName) {
    const named = outgoingFile(fileName);
    // view-shot gives a bare path on iOS, and a file: address on Android.
    await new File(uri.startsWith('/') ? `file://${uri}` : uri).copy(named);
    await shareAsync(named.uri);
  },
};
