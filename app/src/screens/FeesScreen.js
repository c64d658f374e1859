// Settings: each marketplace's fee, and the seller's own in its place.
import { useState } from 'react';
import { MARKETS } from '@flipwren/common/markets';
import Menu from '../components/Menu';
import MenuRow from '../components/MenuRow';
import Screen from '../components/Screen';
import OwnFeeSheet from '../components/settings/OwnFeeSheet';
import Txt from '../components/Txt';
import useSettings from '../hooks/useSettings';
import { dollars } from '../services/formats';

const rateInWords = ({ percent, fixed }) =>
  [percent > 0 && `${percent}%`, fixed > 0 && dollars(fixed)].filter(Boolean).join(' + ') || 'No fee';

export default function FeesScreen() {
  const { ownFees } = useSettings();
  const [editing, setEditing] = useState(null);

  return (
    <Screen>
      <Txt tone="muted">
        If you pay another rate, such as with a store plan or promoted listings, enter it here.
      </Txt>
      <Menu>
        {MARKETS.map((market) => (
          <MenuRow
            key={market.id}
            title={market.longName}
            detail={
              ownFees[market.id]
                ? `Your own: ${rateInWords(ownFees[market.id])}`
                : `${rateInWords(market)}${market.rates ? ', varies by sale' : ''}${market.local ? ' on local sales' : ''}`
            }
            onPress={() => setEditing(market)}
          />
        ))}
      </Menu>
      {editing ? (
        <OwnFeeSheet market={editing} ownFee={ownFees[editing.id]} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
}
