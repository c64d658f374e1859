// Shows `Content` for one item once it has loaded, and a way out if it is gone.
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import useAccount from '../../hooks/useAccount';
import useRecord from '../../hooks/useRecord';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import Screen from '../Screen';

export default function WithItem({ itemId, Content }) {
  const navigation = useNavigation();
  const loaded = useStore(useAccount().records.store, (state) => state.loaded.items);
  const item = useRecord('items', itemId);

  if (item) return <Content key={itemId} item={item} />;
  if (!loaded) return <Loading text="Loading this item" />;
  return (
    <Screen>
      <EmptyState
        icon="trash-outline"
        title="This item was deleted"
        hint="It is no longer in your inventory."
        action={{
          title: 'Go to Inventory',
          onPress: () => navigation.popTo('Tabs', { screen: 'Inventory' }),
        }}
      />
    </Screen>
  );
}
