// How many items an import holds, in which states, and what they cost: a sum to check against the sheet's own.
import { dollars, numeral } from '../../services/formats';
import TotalsCard from '../TotalsCard';

export default function ImportTotals({ title, totals }) {
  return (
    <TotalsCard
      label="Import totals"
      main={[title, numeral(totals.count)]}
      figures={[
        ['Draft', numeral(totals.draft)],
        ['Live', numeral(totals.live)],
        ['Sold', numeral(totals.sold)],
        ['Total cost', dollars(totals.cost)],
      ]}
    />
  );
}
