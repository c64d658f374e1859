// eBay publish: connects and sets up if need be, then reviews and publishes, revises or ends the listing.
import { useCallback, useLayoutEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Published from '../components/ebay/Published';
import ReviewForm from '../components/ebay/ReviewForm';
import WaitForEbay from '../components/ebay/WaitForEbay';
import WithSeller from '../components/ebay/WithSeller';
import EmptyState from '../components/EmptyState';
import WithItem from '../components/item/WithItem';
import Screen from '../components/Screen';
import useAccount from '../hooks/useAccount';
import useEbayPhotos from '../hooks/useEbayPhotos';
import useListing from '../hooks/useListing';
import useRemote from '../hooks/useRemote';
import { whyBlocked } from '../utils/readiness';

function Listing({ item, setup }) {
  const { ebay } = useAccount();
  const navigation = useNavigation();
  const [published, setPublished] = useState(null);
  const [relisting, setRelisting] = useState(false);
  const atEbay = useRemote(useCallback(() => ebay.readListing(item.id), [ebay, item.id]));
  const photos = useEbayPhotos(item);
  const state = atEbay.data?.state;
  useLayoutEffect(() => {
    if (state === 'live') navigation.setOptions({ title: 'eBay listing' });
  }, [navigation, state]);

  if (published) return <Published item={item} {...published} />;
  if (!state) return <WaitForEbay remote={atEbay} action="Publish" />;
  if (state === 'sold' && !relisting) {
    return (
      <Screen>
        <EmptyState
          icon="repeat-outline"
          title="This sold on eBay before"
          hint="List it again only if the order was canceled or the item came back."
          action={{ title: 'List it again', onPress: () => setRelisting(true) }}
        />
      </Screen>
    );
  }
  return <ReviewForm item={item} setup={setup} atEbay={atEbay} photos={photos} onPublished={setPublished} />;
}

function PublishItem({ item: stored }) {
  const navigation = useNavigation();
  const { item } = useListing(stored.id);
  const blocked = whyBlocked(item) ?? (item.photos.length === 0 ? 'eBay needs at least one photo.' : null);
  if (!blocked)
    return <WithSeller action="Publish">{(setup) => <Listing item={item} setup={setup} />}</WithSeller>;

  const [title, wayOn, screen] = item.soldAt
    ? ['Already sold', 'View sale', 'Sold']
    : ['Not ready yet', 'Edit listing', 'Listing'];
  return (
    <Screen>
      <EmptyState
        icon="pricetag-outline"
        title={title}
        hint={blocked}
        action={{ title: wayOn, onPress: () => navigation.popTo(screen, { itemId: item.id }) }}
      />
    </Screen>
  );
}

export default function EbayPublishScreen({ route }) {
  return <WithItem itemId={route.params.itemId} Content={PublishItem} />;
}
