// The label over a field, with a "confirm" mark when `flagged` and a note such as a count in `aside`.
import { StyleSheet } from 'react-native';
import { Spacing } from '../constants/theme';
import Badge from './Badge';
import Row from './Row';
import Txt from './Txt';

export default function FieldLabel({ label, flagged, aside }) {
  return (
    <Row wrap style={styles.row}>
      <Txt variant="label">{label}</Txt>
      {flagged ? <Badge text="confirm" tone="warning" /> : null}
      {aside ? (
        <Txt variant="small" tone="muted" style={styles.aside}>
          {aside}
        </Txt>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Spacing.lg },
  aside: { marginLeft: 'auto' },
});
