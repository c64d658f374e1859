// The head of the Backup screen. `made` is the backup that was just written, if any.
import useSettings from '../../hooks/useSettings';
import { dayName } from '../../services/formats';
import Lead from './Lead';

export default function BackupStatus({ made, isUnconfirmed }) {
  const { lastBackupAt } = useSettings();
  if (isUnconfirmed) {
    return (
      <Lead
        icon="cloud-upload-outline"
        title="Did you save the file?"
        text="It counts as a backup once it is somewhere other than this phone."
      />
    );
  }
  if (!lastBackupAt) {
    return (
      <Lead
        icon="archive-outline"
        tone="warning"
        title="No backup yet"
        text="Your stock is only on this phone. Flipwren keeps no copy of it."
      />
    );
  }
  return (
    <Lead
      icon="archive-outline"
      title={`Last backup: ${dayName(lastBackupAt)}`}
      text={made ? null : 'What you have added since is only on this phone.'}
    />
  );
}
