// A field of the listing that saves as it is typed. `as` turns its text into the stored value, and back.
import useTypedValue from '../../hooks/useTypedValue';
import { doubtAbout, withField } from '../../utils/listingEdits';
import { FIELD_LABELS } from '../../utils/readiness';
import Field from '../Field';

const AS_TYPED = { parse: (text) => text, format: (text) => text };

export default function ListingField({ field, as = AS_TYPED, editor: { item, edit }, ...props }) {
  const input = useTypedValue(item[field], as, (value) => edit((latest) => withField(latest, field, value)));
  const doubt = doubtAbout(item, field);
  return (
    <Field
      label={FIELD_LABELS[field]}
      flagged={Boolean(doubt)}
      accessibilityHint={doubt}
      {...input}
      {...props}
    />
  );
}
