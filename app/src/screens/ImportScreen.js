// Importing stock from a CSV file: choose it, check the preview, save.
import Button from '../components/Button';
import ImportPreview from '../components/files/ImportPreview';
import ImportTotals from '../components/files/ImportTotals';
import JobFooter from '../components/files/JobFooter';
import Lead from '../components/files/Lead';
import Points from '../components/files/Points';
import Problem from '../components/files/Problem';
import SeeInventory from '../components/files/SeeInventory';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import useCsvImport from '../hooks/useCsvImport';
import useLeaveWarning from '../hooks/useLeaveWarning';
import { counted } from '../services/formats';

const HOW = [
  [
    'document-text-outline',
    'Save your sheet as CSV',
    'In Excel, Save As “CSV UTF-8”. In Google Sheets, File, Download, CSV. Up to 50,000 rows and 20\u00a0MB.',
  ],
  [
    'list-outline',
    'Keep your own columns',
    'Only a title is needed. Cost, price, brand, size, SKU, bin, dates, marketplaces and sales come in too.',
  ],
  [
    'eye-outline',
    'Check it before it’s saved',
    'You see every row first, and importing a sheet again adds only what is new.',
  ],
];

export default function ImportScreen() {
  const flow = useCsvImport();
  const { preview, saved, choose, save } = flow;
  useLeaveWarning(save.busy, {
    action: 'Stop and leave',
    title: 'Stop importing?',
    message: 'What has been saved stays. Import the same file again to bring in the rest.',
  });

  if (saved) {
    const { problems } = saved;
    return (
      <Screen
        list={{
          data: problems,
          keyExtractor: ({ row }) => String(row),
          renderItem: ({ item }) => <Problem problem={item} />,
          tabIndex: 0,
        }}
        footer={<SeeInventory />}
      >
        <Lead icon="checkmark" tone="good" title="Your stock is in" />
        <ImportTotals title="Items imported" totals={saved} />
        {problems.length > 0 ? (
          <Notice
            tone="warning"
            title={`${counted(problems.length, 'row was', 'rows were')} left out`}
            text="Fix any that you want in your sheet, and import it again."
          />
        ) : null}
      </Screen>
    );
  }
  if (preview?.columns.length > 0) return <ImportPreview flow={flow} />;

  const chooser = (
    <Button
      title={preview ? 'Choose another file' : 'Choose a CSV file'}
      busy={choose.busy}
      onPress={choose.run}
    />
  );
  return (
    <Screen footer={choose.progress ? <JobFooter job={choose} /> : chooser}>
      {preview ? (
        <Lead
          icon="alert"
          tone="bad"
          title="That file can’t be imported"
          text={preview.problems[0].message}
        />
      ) : (
        <Lead
          icon="grid-outline"
          title="Bring in your spreadsheet"
          text="What is listed arrives live, and past sales count toward your profit."
        />
      )}
      <Points points={HOW} />
    </Screen>
  );
}
