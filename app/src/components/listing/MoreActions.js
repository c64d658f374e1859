// At the foot of the editor: writing again, the item's own screen, and giving it away.
import { useNavigation } from '@react-navigation/native';
import { isWritten } from '../../utils/writtenListing';
import Menu from '../Menu';
import MenuRow from '../MenuRow';

export default function MoreActions({ item, isStored, writing, onWrite }) {
  const navigation = useNavigation();
  const params = isStored ? { itemId: item.id } : {};
  return (
    <Menu title="More">
      {isWritten(item) && !item.soldAt ? (
        <MenuRow
          icon="sparkles"
          title="Write it again"
          detail={writing.obstacle ?? 'Your own edits are kept'}
          busy={writing.running}
          disabled={Boolean(writing.obstacle || writing.running)}
          onPress={onWrite}
        />
      ) : null}
      {isStored ? (
        <MenuRow
          icon="cube-outline"
          title="Item details"
          detail="Bin, postings and marking it sold"
          onPress={() => navigation.navigate('Item', params, { pop: true })}
        />
      ) : null}
      {item.soldAt ? null : (
        <MenuRow
          icon="gift-outline"
          title="Give it away"
          detail="A post for your Buy Nothing group"
          onPress={() => navigation.navigate('Gift', params)}
        />
      )}
    </Menu>
  );
}
