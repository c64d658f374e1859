// Something that the file leaves open, asked once for all the rows it concerns.
import { StyleSheet } from 'react-native';
import { Tones } from '../../constants/theme';
import { counted } from '../../services/formats';
import { QUESTIONS } from '../../utils/csv/questions';
import Card from '../Card';
import ChipChoice from '../ChipChoice';
import Txt from '../Txt';

export default function QuestionCard({ question: { id, example, row, count }, answer, onAnswer }) {
  const { title, cause, options, assumed } = QUESTIONS[id];
  const value = answer ?? assumed;
  const others = count > 1 ? ` Your answer also settles ${counted(count - 1, 'other row')}.` : '';
  return (
    <Card style={!value && styles.open}>
      <Txt bold role="heading" aria-level={2}>
        {title}
      </Txt>
      <Txt variant="small" tone="muted">
        {`Row ${row}: ${cause(example)}${others}`}
      </Txt>
      <ChipChoice label={title} options={options(example)} value={value} onChange={onAnswer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: Tones.warning.backgroundColor, borderColor: Tones.warning.borderColor },
});
