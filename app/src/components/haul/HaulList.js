// A haul: its totals over its items. `empty` shows when it has none, and `below` follows the list.
import { useCallback, useMemo, useState } from 'react';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import usePrompts from '../../hooks/usePrompts';
import useSettings from '../../hooks/useSettings';
import { dayName, dollars, numeral } from '../../services/formats';
import { haulTotals } from '../../utils/hauls';
import { titleOf } from '../../utils/items';
import Screen from '../Screen';
import TotalsCard from '../TotalsCard';
import CostSheet from './CostSheet';
import HaulRow from './HaulRow';

export default function HaulList({ haul, items, empty, below }) {
  const { hauls, sales } = useAccount();
  const { choose } = usePrompts();
  const settings = useSettings();
  const [editing, setEditing] = useState(null);
  const totals = useMemo(() => haulTotals(items, settings), [items, settings]);
  const renderItem = useCallback(({ item }) => <HaulRow item={item} onEditCost={setEditing} />, []);

  const remove = useAction(async (item) => {
    setEditing(null);
    const way = await choose({
      title: 'Remove from this haul?',
      message: titleOf(item),
      choices: [
        ...(item.state === 'draft'
          ? [{ title: 'I didn’t buy it: delete it', variant: 'danger', value: sales.deleteItem }]
          : []),
        { title: 'Keep it in Inventory', variant: 'outline', value: hauls.takeOut },
      ],
    });
    await way?.(item.id);
  });

  return (
    <>
      <Screen list={{ data: items, renderItem, ListFooterComponent: below }}>
        {items.length > 0 ? (
          <TotalsCard
            label="Haul totals"
            main={['Expected profit', dollars(totals.profit)]}
            figures={[
              ['Paid', dollars(totals.cost)],
              ['Items', numeral(totals.count)],
              ['Started', dayName(haul.createdAt)],
            ]}
          />
        ) : (
          empty
        )}
      </Screen>
      {editing ? <CostSheet item={editing} onRemove={remove.run} onClose={() => setEditing(null)} /> : null}
    </>
  );
}
