// Item detail: where it is listed and kept, and the way to its listing, its sale and its deletion.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import DeleteItemRow from '../components/item/DeleteItemRow';
import ItemHead from '../components/item/ItemHead';
import PostingsCard from '../components/item/PostingsCard';
import StockCard from '../components/item/StockCard';
import WithItem from '../components/item/WithItem';
import Menu from '../components/Menu';
import MenuRow from '../components/MenuRow';
import Notice from '../components/Notice';
import Row from '../components/Row';
import Screen from '../components/Screen';
import SaleSheet from '../components/sold/SaleSheet';
import useAccount from '../hooks/useAccount';
import { awaitsTakeDown, marketNames, openPostings } from '../utils/postings';

function ItemDetail({ item }) {
  const { sales } = useAccount();
  const navigation = useNavigation();
  const [selling, setSelling] = useState(false);
  const params = { itemId: item.id };
  const viewSale = () => navigation.popTo('Sold', params);

  async function markSold(sale) {
    await sales.markSold(item.id, sale);
    setSelling(false);
    viewSale();
  }

  // A draft's next step is its listing; any other item's is its sale.
  const isDraft = item.state === 'draft';
  const footer = (
    <Row>
      <Button
        grow
        variant={isDraft ? 'primary' : 'outline'}
        title="Edit listing"
        onPress={() => navigation.navigate('Listing', params, { pop: true })}
      />
      {item.soldAt ? (
        <Button grow title="View sale" onPress={viewSale} />
      ) : (
        <Button
          grow
          variant={isDraft ? 'outline' : 'primary'}
          title="Mark sold"
          onPress={() => setSelling(true)}
        />
      )}
    </Row>
  );

  return (
    <>
      <Screen footer={footer}>
        <ItemHead item={item} />
        {item.soldAt ? null : <PostingsCard item={item} />}
        {awaitsTakeDown(item) ? (
          <Notice
            tone="warning"
            title={`Still listed on ${marketNames(openPostings(item))}`}
            action={{ title: 'Take it down', onPress: viewSale }}
          />
        ) : null}
        <StockCard item={item} />
        <Menu>
          {item.soldAt ? null : (
            <MenuRow
              icon="gift-outline"
              title="Give it away"
              onPress={() => navigation.navigate('Gift', params)}
            />
          )}
          <DeleteItemRow item={item} />
        </Menu>
      </Screen>
      {selling ? (
        <SaleSheet title="Mark sold" item={item} onSave={markSold} onClose={() => setSelling(false)} />
      ) : null}
    </>
  );
}

export default function ItemScreen({ route }) {
  return <WithItem itemId={route.params.itemId} Content={ItemDetail} />;
}
