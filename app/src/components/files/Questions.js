// What the file leaves open, asked one question at a time. Settled ones fold into rows that can be changed.
import { StyleSheet } from 'react-native';
import { Tones } from '../../constants/theme';
import { counted } from '../../services/formats';
import { answerTo, QUESTIONS } from '../../utils/csv/questions';
import Card from '../Card';
import ChipChoice from '../ChipChoice';
import Txt from '../Txt';
import ChoiceRow from './ChoiceRow';

function inWords({ id, example, row, count }) {
  const { title, cause, options } = QUESTIONS[id];
  const others = count > 1 ? ` Your answer also settles ${counted(count - 1, 'other row')}.` : '';
  return { question: title, context: `Row ${row}: ${cause(example)}${others}`, options: options(example) };
}

export default function Questions({ questions, answers, disabled, onAnswer }) {
  const choices = questions.map((raised) => ({
    ...inWords(raised),
    value: answerTo(raised.id, answers),
    onChange: (option) => onAnswer(raised.id, option),
  }));
  const open = choices.find(({ value }) => !value);

  return (
    <>
      {open ? (
        <Card aria-live="polite" style={styles.open}>
          <Txt bold role="heading" aria-level={2}>
            {open.question}
          </Txt>
          <Txt variant="small" tone="muted">
            {open.context}
          </Txt>
          <ChipChoice label={open.question} options={open.options} onChange={open.onChange} />
        </Card>
      ) : null}
      {choices
        .filter(({ value }) => value)
        .map((choice) => (
          <ChoiceRow
            key={choice.question}
            title={choice.question}
            detail={choice.options[choice.value]}
            disabled={disabled}
            {...choice}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: Tones.warning.backgroundColor, borderColor: Tones.warning.borderColor },
});
