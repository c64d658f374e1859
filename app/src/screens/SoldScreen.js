// The Sold summary: what a sale made, and where the item must still be taken down.
import { useCallback } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import Column from '../components/Column';
import WithItem from '../components/item/WithItem';
import Menu from '../components/Menu';
import MenuRow from '../components/MenuRow';
import Photo from '../components/Photo';
import Profit from '../components/Profit';
import Screen from '../components/Screen';
import SaleLines from '../components/sold/SaleLines';
import TakeDownCard from '../components/sold/TakeDownCard';
import Txt from '../components/Txt';
import { Size } from '../constants/theme';
import useHeaderAction from '../hooks/useHeaderAction';
import useUndoSale from '../hooks/useUndoSale';
import { coverOf, titleOf } from '../utils/items';
import { soldProfit } from '../utils/sales';
import { binName } from '../utils/stockSearch';

function SoldSummary({ item }) {
  const navigation = useNavigation();
  const { id: itemId, soldAt } = item;
  useHeaderAction({ title: 'Undo', onPress: useUndoSale(item).run });
  useFocusEffect(
    useCallback(() => {
      if (!soldAt) navigation.popTo('Item', { itemId });
    }, [navigation, itemId, soldAt]),
  );
  if (!soldAt) return <Screen />;

  const profit = soldProfit(item);
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <Column center>
        <Photo name={coverOf(item)} size={Size.photo} />
        <Txt bold center numberOfLines={2}>
          {titleOf(item)}
        </Txt>
        <Column center gap="xxs" accessible role="status">
          <Txt variant="small" tone="muted">
            {profit < 0 ? 'Your loss' : 'Your profit'}
          </Txt>
          <Profit variant="hero" cents={profit} />
        </Column>
      </Column>
      <SaleLines item={item} />
      <TakeDownCard item={item} />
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
