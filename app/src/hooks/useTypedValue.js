import { useState } from 'react';
import { isSame } from '../utils/listingEdits';

/**
 * The props of an input whose text is stored as something tidier, such as cents or a list. The text stays as it
 * was typed for as long as it stands for `value`, and follows `value` when something else changes that.
 */
export default function useTypedValue(value, { parse, format }, onChange) {
  const [typed, setTyped] = useState(null);
  return {
    value: typed !== null && isSame(parse(typed), value) ? typed : format(value),
    onChangeText(text) {
      setTyped(text);
      onChange(parse(text));
    },
  };
}
