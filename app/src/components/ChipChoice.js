// One choice among a few chips. `options` maps each value to its text.
import Chip from './Chip';
import Row from './Row';

export default function ChipChoice({ label, options, value, onChange, style }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={style}>
      {Object.entries(options).map(([option, text]) => (
        <Chip key={option} text={text} selected={option === value} onPress={() => onChange(option)} />
      ))}
    </Row>
  );
}
