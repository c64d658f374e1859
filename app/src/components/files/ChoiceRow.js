// A settled choice as one row. Tapping it asks the `question` again in a sheet. The rest is a MenuRow's props.
import { useState } from 'react';
import Card from '../Card';
import ChipChoice from '../ChipChoice';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Txt from '../Txt';

export default function ChoiceRow({ question, context, options, value, onChange, ...row }) {
  const [choosing, setChoosing] = useState(false);

  function choose(option) {
    setChoosing(false);
    onChange(option);
  }

  return (
    <Card flush>
      <MenuRow {...row} onPress={() => setChoosing(true)} />
      {choosing ? (
        <Sheet title={question} onClose={() => setChoosing(false)}>
          <Txt tone="muted">{context}</Txt>
          <ChipChoice label={question} options={options} value={value} onChange={choose} />
        </Sheet>
      ) : null}
    </Card>
  );
}
