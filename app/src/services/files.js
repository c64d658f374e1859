// Files that come in (imports, backups) and go out (exports), read and written a piece at a time.
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfThere, outgoingFile } from './scratchFiles';

export const files = {
  async pick(mimeTypes) {
    // A cloud drive's file may not allow reading from an offset; our own copy does.
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      name: assets[0].name,
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        deleteIfThere(copy);
      },
    };
  },

  async create(name, mimeType) {
    const file = outgoingFile(name);
    file.create();
    return {
      write: async (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
      discard: async () => deleteIfThere(file),
    };
  },
};
