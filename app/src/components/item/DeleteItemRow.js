// Deletes an item, after naming where it is still listed. A listing that the app published is ended first.
import { useNavigation } from '@react-navigation/native';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useEndingAction from '../../hooks/useEndingAction';
import usePrompts from '../../hooks/usePrompts';
import { isPublishedByApp, marketNames, openPostings } from '../../utils/postings';
import MenuRow from '../MenuRow';

function questionFor(item) {
  const open = openPostings(item);
  const byHand = open.filter((posting) => !isPublishedByApp(posting));
  const endsListing = byHand.length < open.length;
  const sentences = [
    open.length > 0 && `It is still listed on ${marketNames(open)}.`,
    endsListing && 'Flipwren ends the eBay listing for you.',
    byHand.length > 0 && `Take it down ${endsListing ? `on ${marketNames(byHand)}` : 'there'} yourself.`,
    item.soldAt && 'Its sale leaves your profit figures and exports.',
    'Deleting can’t be undone.',
  ];
  return {
    title: 'Delete this item?',
    message: sentences.filter(Boolean).join(' '),
    action: endsListing ? 'End listing and delete' : 'Delete',
    danger: true,
  };
}

export default function DeleteItemRow({ item }) {
  const { sales } = useAccount();
  const navigation = useNavigation();
  const { confirm, toast } = usePrompts();
  const remove = useEndingAction(async (options) => {
    await sales.deleteItem(item.id, options);
    // eBay may answer long after the seller has moved on.
    if (navigation.isFocused()) navigation.popToTop();
    toast('Item deleted');
  });
  const ask = useAction(async () => {
    if (await confirm(questionFor(item))) await remove.run();
  });

  return (
    <MenuRow
      icon="trash-outline"
      tone="bad"
      title="Delete item"
      endIcon={null}
      busy={remove.busy}
      onPress={ask.run}
    />
  );
}
