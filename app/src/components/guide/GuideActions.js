// A guide's footer: open the marketplace's listing form, and record the item as posted there.
import { Linking, useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { marketById } from '@flipwren/common/markets';
import { Size } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { timeAgo } from '../../services/formats';
import { postingOn } from '../../utils/postings';
import Button from '../Button';
import Notice from '../Notice';
import Row from '../Row';

export default function GuideActions({ item, guide }) {
  const navigation = useNavigation();
  const { listings } = useAccount();
  const { name } = marketById(guide.market);
  const isNarrow = useWindowDimensions().width < Size.wideScreen;
  const posting = postingOn(item, guide.market);
  const open = useAction(() => Linking.openURL(guide.formUrl));
  const mark = useAction(() => listings.markPosted(item.id, guide.market));
  const viewItem = () => navigation.navigate('Item', { itemId: item.id }, { pop: true });

  return (
    <>
      {posting ? (
        <Notice
          tone="good"
          text={`Posted on ${name} ${timeAgo(posting.postedAt)}`}
          action={{ title: 'View item', onPress: viewItem }}
        />
      ) : null}
      <Row wrap>
        <Button
          grow
          role="link"
          variant="outline"
          title={`Open ${isNarrow ? 'site' : name}`}
          onPress={open.run}
        />
        {posting ? (
          <Button key="done" grow title="Done" onPress={navigation.goBack} />
        ) : (
          <Button grow title="Mark as posted" onPress={mark.run} />
        )}
      </Row>
    </>
  );
}
