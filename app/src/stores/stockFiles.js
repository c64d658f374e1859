// The stock as files: CSV out and in, backup and restore. None of it needs the network.
import { UserError } from '../utils/errors';
import { createBackupWriter } from './files/backupWriter';
import { createJobs } from './files/jobs';
import { createRestore } from './files/restore';
import { createSpreadsheets } from './files/spreadsheets';

// Mail and cloud apps label CSV and zip files in many ways, and a file with an unlisted label can't be picked.
const ANY_FILE = ['*/*'];
const NOT_READ = 'That file couldn’t be opened. Download it to this phone and try again.';
const NOT_WRITTEN = 'The file couldn’t be made. Free up some space on this phone and try again.';
const NOT_RESTORED =
  'The backup couldn’t be restored, and nothing was changed. Free up some space and try again.';
const NOT_IMPORTED = 'The import didn’t finish. Try again to bring in the rest.';

export function createStockFiles(account) {
  const jobs = createJobs(account.records);
  const spreadsheets = createSpreadsheets(account);
  const restore = createRestore(account);

  return {
    start: () => jobs.stop,
    /** The picked file, or null. `readCsv` and `openBackup` take it. */
    pickFile: () =>
      account.services.files
        .pick(ANY_FILE)
        .catch((cause) => Promise.reject(new UserError(NOT_READ, { cause }))),

    // Each of these takes one object, which may also hold a `signal` and `onProgress(share)`.
    makeCsv: jobs.define(spreadsheets.write, NOT_WRITTEN),
    readCsv: jobs.define(spreadsheets.read, NOT_READ),
    previewImport: jobs.define(spreadsheets.preview, NOT_READ),
    saveImport: jobs.define(spreadsheets.save, NOT_IMPORTED),
    makeBackup: jobs.define(createBackupWriter(account), NOT_WRITTEN),
    openBackup: jobs.define(restore.open, NOT_READ),
    restore: jobs.define(restore.restore, NOT_RESTORED),
  };
}
