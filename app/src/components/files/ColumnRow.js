// One of the file's columns and what it was taken to hold. Tapping it lets the user say otherwise.
import { useState } from 'react';
import { FIELDS, USUAL_FIELDS } from '../../utils/csv/fields';
import Card from '../Card';
import ChipChoice from '../ChipChoice';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Txt from '../Txt';

const NONE = 'none';

export default function ColumnRow({ column: { index, name, field, example }, onAssign }) {
  const [choosing, setChoosing] = useState(false);
  const title = name || `Column ${index + 1}`;
  const choices = [...Object.keys(USUAL_FIELDS), field]
    .filter(Boolean)
    .map((offered) => [offered, FIELDS[offered].name]);

  function assign(choice) {
    setChoosing(false);
    onAssign(index, choice === NONE ? null : choice);
  }

  return (
    <Card flush>
      <MenuRow
        icon={field ? 'checkmark' : 'remove'}
        tone={field ? 'good' : 'muted'}
        title={title}
        detail={`${field ? `Read as ${FIELDS[field].name}` : 'Left out'} · ${example || 'empty'}`}
        onPress={() => setChoosing(true)}
      />
      {choosing ? (
        <Sheet title={`What is in “${title}”?`} onClose={() => setChoosing(false)}>
          {example ? <Txt tone="muted">{`For example: ${example}`}</Txt> : null}
          <ChipChoice
            label="What the column holds"
            options={{ [NONE]: 'Leave it out', ...Object.fromEntries(choices) }}
            value={field ?? NONE}
            onChange={assign}
          />
        </Sheet>
      ) : null}
    </Card>
  );
}
