// The Inventory tab: every draft, live and sold item.
import { useLayoutEffect } from 'react';
import Button from '../components/Button';
import Column from '../components/Column';
import EmptyState from '../components/EmptyState';
import HeaderAction from '../components/HeaderAction';
import Loading from '../components/Loading';
import Row from '../components/Row';
import Screen from '../components/Screen';
import StockList from '../components/stock/StockList';
import useRecords from '../hooks/useRecords';

export default function InventoryScreen({ navigation }) {
  const items = useRecords('items');

  useLayoutEffect(() => {
    const open = (screen) => () => navigation.navigate(screen, {});
    navigation.setOptions({
      headerRight: () => (
        <Row gap="xxs">
          <HeaderAction iconOnly icon="gift-outline" title="Write a gift post" onPress={open('Gift')} />
          <HeaderAction icon="add" title="Add item" onPress={open('Listing')} />
        </Row>
      ),
    });
  }, [navigation]);

  if (!items) return <Loading text="Loading your inventory" />;
  if (items.length > 0) return <StockList items={items} />;
  return (
    <Screen>
      <EmptyState
        icon="shirt-outline"
        title="Your inventory is empty"
        hint="What you add to a haul lands here. Already have stock? Add it, or bring in your spreadsheet."
        action={{ title: 'Add your first item', onPress: () => navigation.navigate('Listing', {}) }}
      />
      <Column center gap="xxs">
        <Button
          variant="link"
          icon="download-outline"
          title="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          variant="link"
          icon="gift-outline"
          title="Give something away"
          onPress={() => navigation.navigate('Gift', {})}
        />
      </Column>
    </Screen>
  );
}
