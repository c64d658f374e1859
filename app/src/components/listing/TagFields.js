// Brand and size. While either needs confirming, the tag photo and one-tap answers stand beneath them.
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { doubtAbout, isAnsweredNone, withConfirmed, withField } from '../../utils/listingEdits';
import { photosOfKind } from '../../utils/listingPhotos';
import { tagAnswers } from '../../utils/tagAnswers';
import { oneLine } from '../../utils/wording';
import Card from '../Card';
import Chip from '../Chip';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';
import ListingField from './ListingField';
import TagThumb from './TagThumb';

const FIELDS = ['brand', 'size'];
const AS_NAME = { parse: (text) => oneLine(text) || null, format: (name) => name ?? '' };

function placeholderFor(item, field) {
  if (doubtAbout(item, field)) return photosOfKind(item, 'tag').length > 0 ? 'Couldn’t read' : 'No tag photo';
  return isAnsweredNone(item, field) ? `No ${field}` : 'On the tag';
}

function Answers({ field, grow, editor: { item, edit } }) {
  const answer = (value) => edit((latest) => withConfirmed(withField(latest, field, value), field));
  return (
    <Column grow={grow} role="group" aria-label={`Pick the ${field}`}>
      <Txt variant="small" tone="muted">
        {doubtAbout(item, field)}
      </Txt>
      <Row wrap>
        {tagAnswers(item, field).map((value) => (
          <Chip key={value} text={value} onPress={() => answer(value)} />
        ))}
        <Chip text={`No ${field}`} onPress={() => answer(null)} />
      </Row>
    </Column>
  );
}

export default function TagFields({ editor }) {
  const { item } = editor;
  const [first, second] = FIELDS.filter((field) => doubtAbout(item, field));
  return (
    <>
      <Row top>
        {FIELDS.map((field) => (
          <ListingField
            key={field}
            field={field}
            as={AS_NAME}
            editor={editor}
            multiline
            short
            submitBehavior="blurAndSubmit"
            autoCapitalize="words"
            autoCorrect={false}
            placeholder={placeholderFor(item, field)}
            style={styles.half}
          />
        ))}
      </Row>
      {first ? (
        <Card snug style={styles.answers}>
          <Row gap="snug" top>
            <TagThumb size={Size.photo} editor={editor} />
            <Answers grow field={first} editor={editor} />
          </Row>
          {second ? <Answers field={second} editor={editor} /> : null}
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  answers: { gap: Spacing.snug },
});
