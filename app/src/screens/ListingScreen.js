// The listing editor. With no `itemId` it starts a new item, which is stored once something is entered.
import { useLayoutEffect, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import WithItem from '../components/item/WithItem';
import AddPhotoSheet from '../components/listing/AddPhotoSheet';
import DetailFields from '../components/listing/DetailFields';
import FlawList from '../components/listing/FlawList';
import MoreActions from '../components/listing/MoreActions';
import PhotoGrid from '../components/listing/PhotoGrid';
import PhotoSheet from '../components/listing/PhotoSheet';
import PostActions from '../components/listing/PostActions';
import PrivateFigures from '../components/listing/PrivateFigures';
import ReviewNotices from '../components/listing/ReviewNotices';
import SaleFields from '../components/listing/SaleFields';
import SaveStatus from '../components/listing/SaveStatus';
import TagFields from '../components/listing/TagFields';
import TitleField from '../components/listing/TitleField';
import WriteStatus from '../components/listing/WriteStatus';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import useAccount from '../hooks/useAccount';
import useKeyboardShown from '../hooks/useKeyboardShown';
import useLeaveWarning from '../hooks/useLeaveWarning';
import useListing from '../hooks/useListing';
import useListingWrite from '../hooks/useListingWrite';
import { isWritten } from '../utils/writtenListing';

const UNSAVED = {
  title: 'Your changes aren’t saved',
  message: 'Flipwren keeps trying to save them, but they will be lost if you close the app first.',
};

function Editor({ item, isStored, saveError }) {
  const navigation = useNavigation();
  const { listings } = useAccount();
  const [adding, setAdding] = useState(null);
  const writing = useListingWrite(item, setAdding);
  const isTyping = useKeyboardShown();
  const scroller = useRef(null);
  const [viewing, view] = useState(null);
  const viewed = item.photos.find(({ name }) => name === viewing);
  const edit = (change) => listings.edit(item.id, change);
  const editor = { item, edit, view };
  const isSaved = !saveError;

  useLeaveWarning(!isSaved, UNSAVED);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: isStored || !isSaved ? () => <SaveStatus isSaved={isSaved} /> : undefined,
    });
  }, [navigation, isStored, isSaved]);

  function writeAgain() {
    scroller.current.scrollTo({ y: 0 });
    writing.run();
  }

  // Posting steps aside for the keyboard, which leaves a small phone little room, and for a failed save.
  const footer = isSaved ? (
    !isTyping && <PostActions item={item} />
  ) : (
    <Notice error={saveError} action={{ title: 'Save again', onPress: () => listings.save(item.id) }} />
  );

  return (
    <Screen scrollRef={scroller} footer={footer}>
      <PhotoGrid item={item} onView={view} onAdd={setAdding} />
      {item.soldAt ? null : <WriteStatus item={item} writing={writing} />}
      {isWritten(item) && !item.soldAt && !writing.running ? <ReviewNotices item={item} edit={edit} /> : null}
      <TitleField editor={editor} />
      <TagFields editor={editor} />
      <FlawList editor={editor} />
      <SaleFields editor={editor} />
      <PrivateFigures editor={editor} />
      <DetailFields editor={editor} />
      <MoreActions item={item} isStored={isStored} writing={writing} onWrite={writeAgain} />
      {adding ? <AddPhotoSheet item={item} slot={adding} onClose={() => setAdding(null)} /> : null}
      {viewed ? <PhotoSheet itemId={item.id} photo={viewed} edit={edit} onClose={() => view(null)} /> : null}
    </Screen>
  );
}

export default function ListingScreen({ route }) {
  const { listings } = useAccount();
  const [firstId] = useState(() => route.params?.itemId ?? listings.begin());
  const itemId = route.params?.itemId ?? firstId;
  const listing = useListing(itemId);
  // With no item, WithItem says that it is loading or deleted.
  return listing.item ? <Editor key={itemId} {...listing} /> : <WithItem itemId={itemId} />;
}
