// A Field for dollars and cents. Its value is the text as typed; see utils/money.js.
import Field from './Field';

export default function MoneyField(props) {
  return (
    <Field prefix="$" inputMode="decimal" placeholder="0.00" maxLength={16} selectTextOnFocus {...props} />
  );
}
