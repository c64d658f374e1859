// Making a backup, and restoring one.
import { useEffect, useState } from 'react';
import Button from '../components/Button';
import BackupStatus from '../components/files/BackupStatus';
import JobFooter from '../components/files/JobFooter';
import Lead from '../components/files/Lead';
import Points from '../components/files/Points';
import RestorePreview from '../components/files/RestorePreview';
import RestoreTotals from '../components/files/RestoreTotals';
import SeeInventory from '../components/files/SeeInventory';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useJob from '../hooks/useJob';
import useLeaveWarning from '../hooks/useLeaveWarning';
import { counted, fileSize } from '../services/formats';

const ABOUT = [
  ['images-outline', 'One file holds it all', 'Every item, sale, check, haul and photo, and your fees.'],
  [
    'cloud-upload-outline',
    'Keep it off this phone',
    'Save it to a cloud drive or a computer. Anyone who has the file can read it.',
  ],
  [
    'git-merge-outline',
    'Restoring loses nothing',
    'It adds what is missing, and keeps whatever you have changed since.',
  ],
];

export default function BackupScreen() {
  const { stockFiles } = useAccount();
  const [made, setMade] = useState(null);
  const [backup, setBackup] = useState(null);
  const [restored, setRestored] = useState(null);
  useEffect(() => () => void backup?.close().catch(() => {}), [backup]);

  const shareAgain = useAction(() => made.share());
  // The phone doesn't say whether its share sheet saved the file or was dismissed, so only the seller can.
  const markKept = useAction(() => made.markKept().then(() => setMade({ ...made, isKept: true })));
  const make = useJob(async (stage) => {
    setMade(null);
    const file = await stockFiles.makeBackup(stage('Making your backup…'));
    await file.share();
    setMade(file);
  });
  const open = useJob(async (stage) => {
    const file = await stockFiles.pickFile();
    if (file) setBackup(await stockFiles.openBackup({ file, ...stage('Checking the backup…') }));
  });
  const restore = useJob(async (stage, takeSettings) => {
    await stockFiles.restore({ backup, takeSettings, ...stage('Restoring…') });
    setRestored(backup.outlook);
    setBackup(null);
  });

  const running = [make, open, restore].find((job) => job.progress);
  useLeaveWarning(Boolean(running), {
    action: 'Stop and leave',
    title: running === make ? 'Stop the backup?' : 'Stop restoring?',
    message: 'Everything on this phone stays as it is.',
  });

  if (backup) return <RestorePreview backup={backup} restore={restore} onCancel={() => setBackup(null)} />;
  if (restored) {
    return (
      <Screen footer={<SeeInventory />}>
        <Lead icon="checkmark" tone="good" title="Backup restored" />
        <RestoreTotals title="Items restored" outlook={restored} />
      </Screen>
    );
  }

  const isUnconfirmed = made && !made.isKept;
  const actions = isUnconfirmed ? (
    <Button title="Yes, it’s saved" onPress={markKept.run} />
  ) : (
    <>
      <Button title="Back up now" disabled={open.busy} onPress={make.run} />
      <Button
        variant="link"
        title="Restore from a backup"
        busy={open.busy}
        disabled={make.busy}
        onPress={open.run}
      />
    </>
  );
  return (
    <Screen footer={running ? <JobFooter job={running} /> : actions}>
      <BackupStatus made={made} isUnconfirmed={isUnconfirmed} />
      {made ? (
        <Notice
          tone="good"
          title="Backup made"
          text={`${counted(made.items, 'item')}, ${counted(made.photos, 'photo')}, ${fileSize(made.size)}`}
          action={{ title: 'Share again', onPress: shareAgain.run }}
        />
      ) : null}
      {made?.missingPhotos > 0 ? (
        <Notice
          tone="warning"
          text={`The backup lacks ${counted(made.missingPhotos, 'photo')} no longer on this phone. Keep your older backup too.`}
        />
      ) : null}
      <Points points={ABOUT} />
    </Screen>
  );
}
