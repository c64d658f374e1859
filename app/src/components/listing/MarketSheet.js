// Picks the marketplace to copy a listing for, the seller's own first.
import { MARKETS } from '@flipwren/common/markets';
import useSettings from '../../hooks/useSettings';
import { refusalFor } from '../../utils/askingProfit';
import { postingOn } from '../../utils/postings';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';

export default function MarketSheet({ item, onPick, onClose }) {
  const { marketplaces } = useSettings();
  const groups = {
    'Your marketplaces': MARKETS.filter(({ id }) => marketplaces.includes(id)),
    'Other marketplaces': MARKETS.filter(({ id }) => !marketplaces.includes(id)),
  };
  return (
    <Sheet title="Copy for…" onClose={onClose}>
      {Object.entries(groups)
        .filter(([, markets]) => markets.length > 0)
        .map(([title, markets]) => (
          <Menu key={title} title={title}>
            {markets.map(({ id, longName }) => (
              <MenuRow
                key={id}
                title={longName}
                detail={postingOn(item, id) ? 'Posted' : refusalFor(item, id)}
                onPress={() => onPick(id)}
              />
            ))}
          </Menu>
        ))}
    </Sheet>
  );
}
