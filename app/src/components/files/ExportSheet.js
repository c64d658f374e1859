// Choosing what goes into a CSV export: all the stock, or one year's sales for a tax return.
import { useMemo } from 'react';
import useAccount from '../../hooks/useAccount';
import useJob from '../../hooks/useJob';
import useRecords from '../../hooks/useRecords';
import { counted, dollars } from '../../services/formats';
import { salesYears } from '../../utils/csv/export';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Txt from '../Txt';
import JobFooter from './JobFooter';

function Choices({ stock, job }) {
  const years = useMemo(() => salesYears(stock), [stock]);
  const row = { endIcon: 'share-outline', disabled: job.busy };
  if (stock.length === 0) {
    return (
      <EmptyState
        icon="shirt-outline"
        title="Nothing to export yet"
        hint="Add an item, or import a spreadsheet."
      />
    );
  }
  return (
    <>
      <Txt tone="muted">
        A CSV file for Excel, Numbers or Google Sheets, with each item’s cost, fees and profit.
      </Txt>
      <Notice error={job.error} />
      <Menu>
        <MenuRow
          {...row}
          icon="shirt-outline"
          title="All items and sales"
          detail={counted(stock.length, 'item')}
          onPress={() => job.run(null)}
        />
        {years.map(({ year, count, profit }) => (
          <MenuRow
            key={year}
            {...row}
            icon="calendar-outline"
            title={`Sales in ${year}`}
            detail={`${counted(count, 'sale')} · Profit\u00a0${dollars(profit)}`}
            onPress={() => job.run(year)}
          />
        ))}
      </Menu>
    </>
  );
}

export default function ExportSheet({ onClose }) {
  const { stockFiles } = useAccount();
  const stock = useRecords('items');
  const job = useJob(
    async (stage, year) => {
      const file = await stockFiles.makeCsv({ year, ...stage('Writing the spreadsheet…') });
      // iOS shows the share sheet over this one, so this one closes afterwards.
      await file.share();
      onClose();
    },
    { inline: true },
  );

  return (
    <Sheet title="Export a spreadsheet" footer={job.progress && <JobFooter job={job} />} onClose={onClose}>
      {stock ? <Choices stock={stock} job={job} /> : <Loading text="Loading your stock…" />}
    </Sheet>
  );
}
