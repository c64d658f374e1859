// Chooses an item specific from eBay's list or, where eBay allows it, takes the seller's own words.
import { useState } from 'react';
import { aspectField, aspectProblems, clashOf } from '@flipwren/common/ebay/aspects';
import { oneLine } from '../../utils/wording';
import Button from '../Button';
import Field from '../Field';
import Sheet from '../Sheet';
import Txt from '../Txt';
import OptionList from './OptionList';

const SHORT_LIST = 15;
const MOST_ROWS = 60;
const KEYPADS = { integer: 'numeric', decimal: 'decimal', YYYY: 'numeric' };

function rowsOf(aspect, answers, typed) {
  const own = (answers[aspect.name] ?? []).filter(
    (value) => !aspect.options.some((option) => option.value === value),
  );
  const rows = [...own.map((value) => ({ value })), ...aspect.options]
    .filter(({ value }) => value.toLowerCase().includes(typed.toLowerCase()))
    .map((option) => {
      const clash = clashOf(option, answers);
      return {
        value: option.value,
        text: option.value,
        note: clash && `${clash.aspect}: ${clash.values.join(' or ')}`,
      };
    });
  return [...rows.filter((row) => !row.note), ...rows.filter((row) => row.note)];
}

export default function AspectSheet({ aspect, answers, onChange, onClose }) {
  const [text, setText] = useState('');
  const { name, closed, multiple, options } = aspect;
  const chosen = answers[name] ?? [];
  // A decimal keypad may offer only a comma.
  const typed = aspect.format === 'decimal' ? oneLine(text).replace(/,(?=\d{0,2}$)/, '.') : oneLine(text);
  const rows = rowsOf(aspect, answers, typed);
  const listed = rows.find(({ value }) => value.toLowerCase() === typed.toLowerCase());
  const isOwn = Boolean(typed) && !closed && !listed;
  const problem = isOwn ? aspectProblems([aspect], { [name]: [typed] })[aspectField(name)] : null;
  const entered = listed?.value ?? (isOwn && !problem ? typed : null);

  function finish(values) {
    onChange(values);
    onClose();
  }

  function choose(value) {
    if (!multiple) return finish([value]);
    setText('');
    return onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  }

  const done = () => finish([...new Set([...chosen, entered])].filter(Boolean));
  return (
    <Sheet title={name} onClose={onClose} footer={multiple ? <Button title="Done" onPress={done} /> : null}>
      {!closed || options.length > SHORT_LIST ? (
        <Field
          label={closed ? 'Search' : options.length > 0 ? 'Search, or type your own' : 'Type it in'}
          value={text}
          error={problem}
          inputMode={KEYPADS[aspect.format]}
          autoFocus={options.length === 0}
          autoCorrect={false}
          onChangeText={setText}
          onSubmitEditing={() => entered && choose(entered)}
        />
      ) : null}
      {isOwn && !problem ? <Button small title={`Use “${typed}”`} onPress={() => choose(typed)} /> : null}
      <OptionList
        label={name}
        options={rows.slice(0, MOST_ROWS)}
        chosen={chosen}
        multiple={multiple}
        onChoose={choose}
      />
      {rows.length > MOST_ROWS || (closed && rows.length === 0) ? (
        <Txt variant="small" tone="muted">
          {rows.length > 0
            ? 'Search to see the rest.'
            : 'eBay takes only what is on its list. Try another spelling.'}
        </Txt>
      ) : null}
      {chosen.length > 0 && !aspect.required ? (
        <Button variant="link" title="Leave it out" onPress={() => finish([])} />
      ) : null}
    </Sheet>
  );
}
