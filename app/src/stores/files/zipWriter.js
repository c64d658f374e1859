// Writes a zip archive an entry at a time, holding no entry's bytes past its own write.
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Records shrink well even at the quickest level, and a phone compresses them in plain JavaScript.
const QUICKEST = { level: 1 };

export function createZipWriter(write) {
  const outputs = [];
  const zip = new Zip((error, bytes) => outputs.push({ error, bytes }));
  let size = 0;

  async function flush() {
    for (const { error, bytes } of outputs.splice(0)) {
      if (error) throw error;
      size += bytes.length;
      if (bytes.length > 0) await write(bytes);
    }
    return size;
  }

  function add(entry, bytes) {
    zip.add(entry);
    entry.push(bytes, true);
    return flush();
  }

  return {
    compress: (name, bytes) => add(new ZipDeflate(name, QUICKEST), bytes),
    store: (name, bytes) => add(new ZipPassThrough(name), bytes),
    /** Gives the archive's size. */
    end() {
      zip.end();
      return flush();
    },
  };
}
