// Heads the form of a listing that is live, with the ways to see it and to end it.
import { Linking } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import usePrompts from '../../hooks/usePrompts';
import Button from '../Button';
import TitledCard from '../item/TitledCard';
import Txt from '../Txt';

export default function LiveListingCard({ itemId, listingId, url }) {
  const { ebay } = useAccount();
  const navigation = useNavigation();
  const { confirm, toast } = usePrompts();
  const online = useOnline();
  const view = useAction(() => Linking.openURL(url));
  const end = useAction(async () => {
    const sure = await confirm({
      title: 'End the eBay listing?',
      message: 'Buyers will no longer find it. You can publish it again later.',
      action: 'End listing',
      danger: true,
    });
    if (!sure) return;
    await ebay.endListing(itemId);
    toast('Listing ended');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <TitledCard
      title="Live on eBay"
      action={{ title: 'View', label: 'View on eBay', role: 'link', onPress: view.run }}
    >
      <Txt variant="small" tone="muted" selectable>
        Listing {listingId}. Make changes here, since eBay’s own site can’t edit it.
      </Txt>
      <Button
        small
        variant="outline"
        title="End listing"
        busy={end.busy}
        disabled={!online}
        onPress={end.run}
      />
    </TitledCard>
  );
}
