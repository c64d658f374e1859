import { marketById } from '@flipwren/common/markets';
import { marketNames, takeDownChecklist } from '../utils/postings';
import { mayBeStillListedWhereSold } from '../utils/sales';
import useAccount from './useAccount';
import useAction from './useAction';
import usePrompts from './usePrompts';

// Only the seller knows whether the listing where it "sold" is still up, so they are asked, not timed.
function questionFor(item) {
  const down = takeDownChecklist(item).filter((posting) => posting.removed);
  const staysDown = down.length > 0 ? ` It stays off ${marketNames(down)}, where you took it down.` : '';
  if (!mayBeStillListedWhereSold(item)) {
    return {
      message: `The item goes back into stock, and the sale leaves your figures.${staysDown}`,
      choices: [{ title: 'Undo sale', value: { slip: false } }],
    };
  }
  const { name } = marketById(item.soldMarket);
  return {
    message: `If it never sold, it is still live on ${name}. After a return or a refund, list it there again.${staysDown}`,
    choices: [
      { title: 'It never sold', value: { slip: true } },
      { title: 'Returned or refunded', variant: 'outline', value: { slip: false } },
    ],
  };
}

/** Asks why a sale is being undone, then puts the item back in stock. */
export default function useUndoSale(item) {
  const { sales } = useAccount();
  const { choose, toast } = usePrompts();
  return useAction(async () => {
    const how = await choose({ title: 'Undo this sale?', ...questionFor(item) });
    if (!how) return;
    await sales.undoSale(item.id, how);
    toast('Back in stock');
  });
}
