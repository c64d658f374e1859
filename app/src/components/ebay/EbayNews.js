// What eBay reported that the seller has yet to look at. It stands over the inventory.
import { useNavigation } from '@react-navigation/native';
import { newsHeadline } from '../../content/ebayWords';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import usePrompts from '../../hooks/usePrompts';
import { counted } from '../../services/formats';
import { titleOf } from '../../utils/items';
import Column from '../Column';
import Notice from '../Notice';

function questionAbout(item) {
  if (item.ebay.news === 'soldTwice') {
    return {
      message:
        'It was already marked sold when an eBay buyer ordered it. Cancel one of the two orders soon, and correct the sale here if you keep eBay’s.',
      choices: [{ title: 'Got it', value: 'keep' }],
    };
  }
  if (item.soldMarket !== 'ebay') {
    return {
      message: 'The order ended its eBay listing. Publish it again to keep selling it there.',
      choices: [{ title: 'Got it', value: 'keep' }],
    };
  }
  return {
    message: 'It still counts as sold in your figures. Undoing the sale puts it back in stock.',
    choices: [
      { title: 'Undo the sale', value: 'undo' },
      { title: 'Keep it as sold', variant: 'outline', value: 'keep' },
    ],
  };
}

export default function EbayNews({ news, signInEnded }) {
  const { ebay, sales } = useAccount();
  const navigation = useNavigation();
  const { choose } = usePrompts();
  const sold = news.filter((item) => item.ebay.news === 'sold');
  const troubled = news.filter((item) => item.ebay.news !== 'sold');

  const dismissSold = useAction(() => ebay.dismissNews(sold.map(({ id }) => id)));
  const review = useAction(async (item) => {
    const answer = await choose({ title: titleOf(item), ...questionAbout(item) });
    if (answer === 'undo') await sales.undoSale(item.id);
    if (answer) await ebay.dismissNews([item.id]);
  });

  return (
    <Column>
      {signInEnded ? (
        <Notice
          tone="warning"
          title="eBay sales aren’t coming in"
          action={{ title: 'Reconnect', onPress: () => navigation.navigate('EbaySettings') }}
        />
      ) : null}
      {troubled.map((item) => (
        <Notice
          key={item.id}
          tone="bad"
          title={newsHeadline(item)}
          text={titleOf(item)}
          action={{ title: 'Review', onPress: () => review.run(item) }}
        />
      ))}
      {sold.length === 1 ? (
        <Notice
          tone="good"
          title={newsHeadline(sold[0])}
          text={titleOf(sold[0])}
          action={{ title: 'View sale', onPress: () => navigation.navigate('Sold', { itemId: sold[0].id }) }}
        />
      ) : null}
      {sold.length > 1 ? (
        <Notice
          tone="good"
          title={`${counted(sold.length, 'item')} sold on eBay`}
          text="They are under Sold."
          action={{ title: 'Got it', onPress: dismissSold.run }}
        />
      ) : null}
    </Column>
  );
}
