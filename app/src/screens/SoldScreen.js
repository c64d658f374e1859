// The Sold summary: what a sale made, and where the item must still be taken down.
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import WithItem from '../components/item/WithItem';
import Menu from '../components/Menu';
import MenuRow from '../components/MenuRow';
import Screen from '../components/Screen';
import SaleLines from '../components/sold/SaleLines';
import SoldHead from '../components/sold/SoldHead';
import TakeDownCard from '../components/sold/TakeDownCard';
import { Size } from '../constants/theme';
import useHeaderAction from '../hooks/useHeaderAction';
import useUndoSale from '../hooks/useUndoSale';
import { binName } from '../utils/stockSearch';

function SoldSummary({ item }) {
  const navigation = useNavigation();
  const compact = useWindowDimensions().height < Size.tallScreen;
  const { id: itemId, soldAt } = item;
  useHeaderAction({ title: 'Undo', onPress: useUndoSale(item).run });
  useFocusEffect(
    useCallback(() => {
      if (!soldAt) navigation.popTo('Item', { itemId });
    }, [navigation, itemId, soldAt]),
  );
  if (!soldAt) return <Screen />;

  // On a short screen the checklist comes first, or Done would be tapped without it being seen.
  const cards = [<SaleLines key="sum" item={item} />, <TakeDownCard key="checklist" item={item} />];
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <SoldHead item={item} compact={compact} />
      {compact ? cards.reverse() : cards}
      <Menu>
        <MenuRow
          icon="cube-outline"
          title="Item details"
          detail={[binName(item.bin), item.stockCode].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Item', { itemId })}
        />
      </Menu>
    </Screen>
  );
}

export default function SoldScreen({ route }) {
  return <WithItem itemId={route.params.itemId} Content={SoldSummary} />;
}
