// One account's photo files. Records hold only names, since iOS moves the documents folder on update.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { UserError } from '../utils/errors';
import { deleteIfThere } from './scratchFiles';

export function photoFolder(accountId) {
  const folder = new Directory(Paths.document, 'photos', accountId);
  const fileOf = (name) => new File(folder, name);

  // Filled elsewhere and then moved in, so that a crash or a full disk leaves no half photo under its name.
  async function add(name, fill) {
    const draft = new File(Paths.cache, randomUUID());
    try {
      await fill(draft);
      folder.create({ intermediates: true, idempotent: true });
      await draft.move(fileOf(name), { overwrite: true });
    } catch (error) {
      deleteIfThere(draft);
      throw error;
    }
  }

  return {
    keep: (temporaryUri, name) => add(name, (draft) => new File(temporaryUri).copy(draft)),
    write: (name, bytes) => add(name, (draft) => draft.write(bytes)),
    async uriOf(name) {
      // Uploading a file that isn't there would fail as if the phone were offline.
      if (!fileOf(name).exists)
        throw new UserError('A photo is missing from this phone. Take it again.', { code: 'BAD_PHOTO' });
      return fileOf(name).uri;
    },
    read: async (name) => fileOf(name).bytes(),
    names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    remove: async (names) => names.map(fileOf).forEach(deleteIfThere),
    destroy: async () => deleteIfThere(folder),
  };
}
