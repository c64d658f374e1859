// Making a file for the share sheet.
import { UserError } from '../../utils/errors';

/** Runs `fill(write)` on a new file, which is discarded if that fails. Gives fill's result and `share`. */
export async function makeFile(files, { name, mimeType }, fill) {
  const file = await files.create(name, mimeType);
  const share = () =>
    file.share().catch((cause) => {
      throw new UserError('The share sheet couldn’t be opened. Please try again.', { cause });
    });
  try {
    return { ...(await fill(file.write)), share };
  } catch (error) {
    await file.discard().catch(() => {});
    throw error;
  }
}
