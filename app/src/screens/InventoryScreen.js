// The Inventory tab: every draft, live and sold item.
import { useCallback, useLayoutEffect } from 'react';
import Button from '../components/Button';
import Column from '../components/Column';
import EmptyState from '../components/EmptyState';
import HeaderAction from '../components/HeaderAction';
import Loading from '../components/Loading';
import Row from '../components/Row';
import Screen from '../components/Screen';
import StockList from '../components/stock/StockList';
import useRecords from '../hooks/useRecords';
import useStockView from '../hooks/useStockView';

export default function InventoryScreen({ navigation }) {
  const items = useRecords('items');
  const view = useStockView(items);
  const { showOnly } = view;

  const giveAway = useCallback(() => navigation.navigate('Gift', {}), [navigation]);
  const addItem = useCallback(() => {
    // The new draft should be in sight on the way back.
    showOnly({ state: 'draft' });
    navigation.navigate('Listing', {});
  }, [navigation, showOnly]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Row gap="xxs">
          <HeaderAction iconOnly icon="gift-outline" title="Write a gift post" onPress={giveAway} />
          <HeaderAction icon="add" title="Add item" onPress={addItem} />
        </Row>
      ),
    });
  }, [navigation, giveAway, addItem]);

  if (!items) return <Loading text="Loading your inventory" />;
  if (items.length > 0) return <StockList items={items} view={view} />;
  return (
    <Screen>
      <EmptyState
        icon="shirt-outline"
        title="Your inventory is empty"
        hint="Whatever you put in a haul lands here. You can also add the stock you already have."
        action={{ title: 'Add your first item', onPress: addItem }}
      />
      <Column center gap="xxs">
        <Button
          variant="link"
          icon="download-outline"
          title="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
        <Button variant="link" icon="gift-outline" title="Give something away" onPress={giveAway} />
      </Column>
    </Screen>
  );
}
