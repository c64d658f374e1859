// A gift post for a Buy Nothing group, from an item or from nothing. It needs no check, model or connection.
import { useState } from 'react';
import Card from '../components/Card';
import Chip from '../components/Chip';
import ChipChoice from '../components/ChipChoice';
import Column from '../components/Column';
import Field from '../components/Field';
import FieldLabel from '../components/FieldLabel';
import CopyButton from '../components/guide/CopyButton';
import PhotosToAttach from '../components/guide/PhotosToAttach';
import WithItem from '../components/item/WithItem';
import Notice from '../components/Notice';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Txt from '../components/Txt';
import useAccount from '../hooks/useAccount';
import useLeaveWarning from '../hooks/useLeaveWarning';
import useSettings from '../hooks/useSettings';
import { giftFrom, giftPost, mentionsMoney, PICKING_NAMES } from '../utils/giftPost';
import { photosToPost } from '../utils/listingPhotos';

const BLANK = { name: '', details: '', pickup: '', picking: 'simmer' };
const UNCOPIED = { title: 'Leave without copying?', message: 'What you typed for this post isn’t kept.' };

function GiftForm({ item }) {
  const { preferences } = useAccount();
  const { giving } = useSettings();
  const [gift, setGift] = useState(() => ({ ...BLANK, ...giving, ...(item && giftFrom(item)) }));
  const [settled, setSettled] = useState(gift);
  const set = (name) => (value) => setGift((before) => ({ ...before, [name]: value }));
  const field = (name) => ({
    value: gift[name],
    onChangeText: set(name),
    hint: mentionsMoney(gift[name]) && 'A gift has no price, so the post leaves that out.',
  });
  const post = giftPost(gift);
  useLeaveWarning(gift !== settled, UNCOPIED);

  function onCopied() {
    setSettled(gift);
    // Only a convenience for the next post, so failing to remember it is no reason to interrupt.
    preferences.save({ giving: { pickup: gift.pickup, picking: gift.picking } }).catch(() => {});
  }

  return (
    <Screen
      footer={<CopyButton title="Copy post" what="post" text={post} disabled={!post} onCopied={onCopied} />}
    >
      {item?.state === 'live' ? (
        <Notice
          tone="warning"
          text="This item is still for sale. Take its listings down before you give it away."
        />
      ) : null}
      <Field
        label="What are you giving?"
        placeholder="Wooden high chair"
        multiline
        short
        submitBehavior="blurAndSubmit"
        {...field('name')}
      />
      {item?.title && !gift.name ? (
        <Row>
          <Chip text={`Use “${item.title}”`} onPress={() => set('name')(item.title)} />
        </Row>
      ) : null}
      <Field
        label="Details"
        aside="Optional"
        placeholder="Its size, condition and any flaws"
        multiline
        short
        {...field('details')}
      />
      <Field
        label="Pickup"
        aside="No street address"
        placeholder="On my porch, near the library"
        {...field('pickup')}
      />
      <Column gap="xs">
        <FieldLabel label="When will you pick someone?" />
        <ChipChoice
          label="When will you pick someone?"
          options={PICKING_NAMES}
          value={gift.picking}
          onChange={set('picking')}
        />
      </Column>
      <Column gap="xs">
        <FieldLabel label="Your post" />
        <Card role="group" aria-label="Your post">
          <Txt selectable tone={post ? 'text' : 'muted'}>
            {post || 'Say what you’re giving, and a post for your Buy Nothing group appears here.'}
          </Txt>
          {item?.photos.length > 0 ? <PhotosToAttach photos={photosToPost(item)} /> : null}
        </Card>
      </Column>
    </Screen>
  );
}

export default function GiftScreen({ route }) {
  const itemId = route.params?.itemId;
  return itemId ? <WithItem itemId={itemId} Content={GiftForm} /> : <GiftForm />;
}
