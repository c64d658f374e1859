// Short-lived files in the cache folder, for the adapters that hand a file to another app.
import { Directory, File, Paths } from 'expo-file-system';

// On Android the receiving app may still be reading after the share sheet has closed.
const KEEP_SHARED_MS = 60 * 60 * 1000;

/** expo-file-system throws when asked to delete what isn't there. */
export function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** A free place for a file that the share sheet will show as `name`. Clears out those shared earlier. */
export function outgoingFile(name) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  folder
    .list()
    .filter((file) => file.name === name || file.lastModified < Date.now() - KEEP_SHARED_MS)
    .forEach(deleteIfThere);
  return new File(folder, name);
}
