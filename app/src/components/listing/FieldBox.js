// The label and frame of a Field, around something that is picked rather than typed.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Tones } from '../../constants/theme';
import { FIELD_LABELS } from '../../utils/readiness';
import Card from '../Card';
import Column from '../Column';
import FieldLabel from '../FieldLabel';

export default function FieldBox({ field, item, style, ...card }) {
  const flagged = item.needsConfirm.includes(field);
  return (
    <Column gap="xs" style={style}>
      <FieldLabel label={FIELD_LABELS[field]} flagged={flagged} />
      <Card flush style={[styles.box, flagged && styles.flagged]} {...card} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: Radius.md, borderColor: Colors.inputBorder },
  flagged: {
    borderColor: Colors.warning,
    boxShadow: `inset 0 0 0 1px ${Colors.warning}`,
    backgroundColor: Tones.warning.backgroundColor,
  },
});
