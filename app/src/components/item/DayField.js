// A Field for a past date, with one tap for the two usual answers. It says back the day that it read.
import { format, subDays } from 'date-fns';
import { fullDate } from '../../services/formats';
import { dayFromText } from '../../utils/typedDay';
import Chip from '../Chip';
import Column from '../Column';
import Field from '../Field';
import Row from '../Row';

export default function DayField(field) {
  const day = dayFromText(field.value, new Date());
  const needsEcho = day && fullDate(day) !== field.value;

  return (
    <Column>
      <Field
        keyboardType="numbers-and-punctuation"
        placeholder="Month/day/year"
        autoCorrect={false}
        maxLength={30}
        selectTextOnFocus
        hint={needsEcho ? format(day, 'EEEE, MMMM d, yyyy') : null}
        {...field}
      />
      <Row wrap>
        {['Today', 'Yesterday'].map((text, daysBack) => (
          <Chip
            key={text}
            text={text}
            onPress={() => field.onChangeText(fullDate(subDays(new Date(), daysBack)))}
          />
        ))}
      </Row>
    </Column>
  );
}
