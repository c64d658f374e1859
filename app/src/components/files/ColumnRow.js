// One of the file's columns and what it was taken to hold. Tapping it lets the user say otherwise.
import { FIELDS, USUAL_FIELDS } from '../../utils/csv/fields';
import { quoted, shortened } from '../../utils/csv/words';
import ChoiceRow from './ChoiceRow';

const NONE = 'none';
const LONGEST_TITLE = 60;

export default function ColumnRow({ column: { index, name, field, example }, disabled, onAssign }) {
  const title = shortened(name, LONGEST_TITLE) || `Column ${index + 1}`;
  const fields = [...Object.keys(USUAL_FIELDS), field].filter(Boolean);
  return (
    <ChoiceRow
      icon={field ? 'checkmark' : 'remove'}
      tone={field ? 'good' : 'muted'}
      title={title}
      detail={`${field ? `Read as ${FIELDS[field].name}` : 'Left out'}\n${example ? quoted(example) : 'Empty'}`}
      disabled={disabled}
      question={`What is in “${title}”?`}
      context={example ? `Its first value is ${quoted(example)}.` : 'This column is empty.'}
      options={{ [NONE]: 'Leave it out', ...Object.fromEntries(fields.map((id) => [id, FIELDS[id].name])) }}
      value={field ?? NONE}
      onChange={(choice) => onAssign(index, choice === NONE ? null : choice)}
    />
  );
}
