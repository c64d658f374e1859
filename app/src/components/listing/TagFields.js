// Brand and size. While either needs confirming, the tag photo and one-tap answers stand beneath them.
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { doubtAbout, isAnsweredNone, withConfirmed, withField } from '../../utils/listingEdits';
import { FIELD_LABELS } from '../../utils/readiness';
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
  if (doubtAbout(item, field)) return 'Not read';
  return isAnsweredNone(item, field) ? `No ${field}` : 'On the tag';
}

function Answers({ field, editor: { item, edit } }) {
  const answer = (value) => edit((latest) => withConfirmed(withField(latest, field, value), field));
  return (
    <Column role="group" aria-label={`Pick the ${field}`}>
      <Txt variant="label">{FIELD_LABELS[field]} on the tag</Txt>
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
  const doubted = FIELDS.filter((field) => doubtAbout(item, field));
  return (
    <>
      <Row top>
        {FIELDS.map((field) => (
          <ListingField
            key={field}
            field={field}
            as={AS_NAME}
            editor={editor}
            autoCapitalize="words"
            autoCorrect={false}
            placeholder={placeholderFor(item, field)}
            style={styles.half}
          />
        ))}
      </Row>
      {doubted.length > 0 ? (
        <Card snug style={styles.answers}>
          <Row gap="snug">
            <TagThumb size={Size.photo} editor={editor} />
            <Column gap="xs" grow>
              {doubted.map((field) => (
                <Txt key={field} variant="small" tone="muted">
                  {doubtAbout(item, field)}
                </Txt>
              ))}
            </Column>
          </Row>
          {doubted.map((field) => (
            <Answers key={field} field={field} editor={editor} />
          ))}
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  answers: { gap: Spacing.snug },
});
