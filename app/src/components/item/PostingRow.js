// One marketplace that an unsold item is on, with the button that deletes that posting.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { marketById } from '@flipwren/common/markets';
import { Colors, Size, Spacing } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useEndingAction from '../../hooks/useEndingAction';
import usePrompts from '../../hooks/usePrompts';
import { daysAgo } from '../../services/stockFormats';
import { isPublishedByApp, openPostings } from '../../utils/postings';
import Button from '../Button';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import Txt from '../Txt';
import OpenListing from './OpenListing';

function questionFor(item, posting, name) {
  const afterwards = openPostings(item).length === 1 ? ' The item goes back to Draft.' : '';
  return isPublishedByApp(posting)
    ? {
        title: 'End the eBay listing?',
        message: `Flipwren takes it off eBay for you.${afterwards}`,
        action: 'End listing',
      }
    : {
        title: `Delete the ${name} posting?`,
        message: `This changes only your records, so take the listing down on ${name} too.${afterwards}`,
        action: 'Delete posting',
      };
}

export default function PostingRow({ item, posting }) {
  const { sales } = useAccount();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { name } = marketById(posting.market);
  const remove = useEndingAction((options) => sales.deletePosting(item.id, posting.market, options));
  const ask = useAction(async () => {
    if (await confirm({ ...questionFor(item, posting, name), danger: true })) await remove.run();
  });

  return (
    <Row gap="xxs" style={styles.row}>
      <Column gap="xxs" grow>
        <Txt bold>{name}</Txt>
        <Txt variant="small" tone="muted">
          Listed {daysAgo(posting.postedAt)}
        </Txt>
      </Column>
      {isPublishedByApp(posting) ? (
        <Button
          variant="link"
          title="Edit"
          label="Edit the eBay listing"
          onPress={() => navigation.navigate('EbayPublish', { itemId: item.id })}
        />
      ) : (
        <OpenListing posting={posting} />
      )}
      {remove.busy ? (
        <ActivityIndicator aria-label="Deleting" color={Colors.accent} style={styles.spinner} />
      ) : (
        <IconButton
          icon="trash-outline"
          size="md"
          tone="muted"
          label={`Delete the ${name} posting`}
          onPress={ask.run}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -Spacing.snug, paddingVertical: Spacing.xs },
  spinner: { width: Size.target },
});
