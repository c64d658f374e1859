// Chooses the inventory's order and marketplace. The list behind it follows at once.
import { useMemo } from 'react';
import { MARKETS } from '@flipwren/common/markets';
import { counted } from '../../services/formats';
import { STOCK_ORDERS } from '../../utils/stockOrder';
import { marketsOf } from '../../utils/stockSearch';
import Button from '../Button';
import ChipChoice from '../ChipChoice';
import Sheet from '../Sheet';
import Txt from '../Txt';

const ORDER_NAMES = Object.fromEntries(Object.entries(STOCK_ORDERS).map(([id, { name }]) => [id, name]));
const ALL = 'all';

export default function SortFilterSheet({ items, view, onClose }) {
  const inUse = useMemo(() => new Set(items.flatMap(marketsOf)), [items]);
  const markets = MARKETS.filter(({ id }) => inUse.has(id) || id === view.market);
  const shown = counted(view.found[view.state].length, `${view.state} item`);

  return (
    <Sheet
      title="Sort and filter"
      footer={<Button title={`Show ${shown}`} onPress={onClose} />}
      onClose={onClose}
    >
      <Txt variant="label">Sort by</Txt>
      <ChipChoice
        label="Sort by"
        options={ORDER_NAMES}
        value={view.order}
        onChange={(order) => view.choose({ order })}
      />
      {markets.length > 0 ? (
        <>
          <Txt variant="label">Marketplace</Txt>
          <ChipChoice
            label="Marketplace"
            options={{ [ALL]: 'All', ...Object.fromEntries(markets.map(({ id, name }) => [id, name])) }}
            value={view.market ?? ALL}
            onChange={(market) => view.choose({ market: market === ALL ? null : market })}
          />
        </>
      ) : null}
    </Sheet>
  );
}
