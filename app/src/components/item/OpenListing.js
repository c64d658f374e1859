// A link to where the seller manages a posting.
import { Linking } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { LISTING_PAGES } from '../../content/listingPages';
import useAction from '../../hooks/useAction';
import Button from '../Button';

export default function OpenListing({ posting }) {
  const open = useAction(() => Linking.openURL(LISTING_PAGES[posting.market]));
  return (
    <Button
      variant="link"
      role="link"
      title="Open"
      label={`Open ${marketById(posting.market).name}`}
      onPress={open.run}
    />
  );
}
