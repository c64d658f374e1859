// Under a field that needs confirming: why, and the button that confirms it as it stands.
// `named` says which field is meant, where two share a row.
import { Size } from '../../constants/theme';
import { doubtAbout, withConfirmed } from '../../utils/listingEdits';
import { FIELD_LABELS } from '../../utils/readiness';
import Button from '../Button';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';
import TagThumb from './TagThumb';

// These can name a brand or a fibre, which only the tag can settle.
const SETTLED_BY_TAG = ['title', 'description', 'category', 'styleTags'];

export default function Doubt({ field, named, editor }) {
  const reason = doubtAbout(editor.item, field);
  if (!reason) return null;
  const isTagJustBelow = field === 'title' && ['brand', 'size'].some((name) => doubtAbout(editor.item, name));
  return (
    <Row>
      {SETTLED_BY_TAG.includes(field) && !isTagJustBelow ? (
        <TagThumb size={Size.target} editor={editor} />
      ) : null}
      <Column grow>
        <Txt variant="small" tone="muted">
          {named ? `${FIELD_LABELS[field]}: ${reason}` : reason}
        </Txt>
      </Column>
      <Button
        small
        variant="outline"
        title="Looks right"
        label={`${FIELD_LABELS[field]} looks right`}
        onPress={() => editor.edit((item) => withConfirmed(item, field))}
      />
    </Row>
  );
}
