// Files in through the browser's chooser and out as downloads. Blobs keep the bytes off the page's heap.
import { getDocumentAsync } from 'expo-document-picker';
import { download } from './blobs';

export const files = {
  async pick(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => URL.revokeObjectURL(uri),
    };
  },

  async create(name, mimeType) {
    const pieces = [];
    return {
      write: async (bytes) => void pieces.push(new Blob([bytes])),
      share: async () => download(new Blob(pieces, { type: mimeType }), name),
      discard: async () => void pieces.splice(0),
    };
  },
};
