// The Settings tab.
import { useState } from 'react';
import { useStore } from 'zustand';
import { marketById } from '@flipwren/common/markets';
import AmountSheet from '../components/AmountSheet';
import StockFilesMenu from '../components/files/StockFilesMenu';
import Menu from '../components/Menu';
import MenuRow from '../components/MenuRow';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import AccountMenu from '../components/settings/AccountMenu';
import MinProfitField from '../components/settings/MinProfitField';
import PlanMenu from '../components/settings/PlanMenu';
import useAccount from '../hooks/useAccount';
import useSettings from '../hooks/useSettings';
import useUser from '../hooks/useUser';
import { counted, dollars } from '../services/formats';

const namesOf = (markets) => markets.map((id) => marketById(id).name).join(', ');

export default function SettingsScreen({ navigation }) {
  const { preferences, records } = useAccount();
  const { marketplaces, minProfit, ownFees } = useSettings();
  const { ebayConnected } = useUser();
  const setAside = useStore(records.store, (state) => state.setAside);
  const [editingProfit, setEditingProfit] = useState(false);
  const withOwnFee = namesOf(Object.keys(ownFees));

  return (
    <Screen>
      {setAside > 0 ? (
        <Notice tone="warning" text={`${counted(setAside, 'damaged record')} set aside on this phone.`} />
      ) : null}
      <Menu title="Selling">
        <MenuRow
          icon="storefront-outline"
          title="Marketplaces"
          detail={namesOf(marketplaces)}
          onPress={() => navigation.navigate('Marketplaces')}
        />
        <MenuRow
          icon="trending-up-outline"
          title="Minimum profit"
          detail={dollars(minProfit)}
          onPress={() => setEditingProfit(true)}
        />
        <MenuRow
          icon="receipt-outline"
          title="Selling fees"
          detail={withOwnFee ? `Your own for ${withOwnFee}` : 'Published rates'}
          onPress={() => navigation.navigate('Fees')}
        />
        <MenuRow
          icon="link-outline"
          title="eBay connection"
          detail={ebayConnected ? 'Connected' : 'Not connected'}
          onPress={() => navigation.navigate('EbaySettings')}
        />
      </Menu>
      <PlanMenu />
      <StockFilesMenu />
      <AccountMenu />
      {editingProfit ? (
        <AmountSheet
          title="What makes a Buy?"
          cents={minProfit}
          Input={MinProfitField}
          onSave={(cents) => preferences.save({ minProfit: cents })}
          onClose={() => setEditingProfit(false)}
        />
      ) : null}
    </Screen>
  );
}
