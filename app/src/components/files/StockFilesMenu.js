// Settings: backup and restore, and spreadsheets in and out.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import useSettings from '../../hooks/useSettings';
import { dayName } from '../../services/formats';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import ExportSheet from './ExportSheet';

export default function StockFilesMenu() {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const [exporting, setExporting] = useState(false);

  return (
    <>
      <Menu title="Your data">
        <MenuRow
          icon="archive-outline"
          title="Back up and restore"
          detail={lastBackupAt ? `Last backup: ${dayName(lastBackupAt)}` : 'No backup yet'}
          onPress={() => navigation.navigate('Backup')}
        />
        <MenuRow
          icon="download-outline"
          title="Import a spreadsheet"
          detail="Bring in your stock"
          onPress={() => navigation.navigate('Import')}
        />
        <MenuRow
          icon="share-outline"
          title="Export a spreadsheet"
          detail="For tax time"
          onPress={() => setExporting(true)}
        />
      </Menu>
      {exporting ? <ExportSheet onClose={() => setExporting(false)} /> : null}
    </>
  );
}
