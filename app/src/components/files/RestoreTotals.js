// How much a restore brings.
import { numeral } from '../../services/formats';
import TotalsCard from '../TotalsCard';

const taken = ({ added, updated }) => numeral(added + updated);

export default function RestoreTotals({ title, outlook: { items, photos, checks, hauls, bringsStock } }) {
  if (!bringsStock) return null;
  return (
    <TotalsCard
      label="Restore totals"
      main={[title, taken(items)]}
      figures={[
        ['Photos', numeral(photos)],
        ['Checks', taken(checks)],
        ['Hauls', taken(hauls)],
      ]}
    />
  );
}
