// Rows to choose from. Each option is `{ value, text, note }`, and `chosen` lists the chosen values.
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import Column from '../Column';
import Divided from '../Divided';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Txt from '../Txt';

const ICONS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

export default function OptionList({ label, options, chosen, multiple, onChoose }) {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Divided role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, text, note }) => {
        const checked = chosen.includes(value);
        return (
          <Tappable
            key={value}
            role={role}
            aria-checked={checked}
            onPress={() => onChoose(value)}
            style={styles.row}
          >
            <Icon name={ICONS[role][Number(checked)]} size="lg" tone={checked ? 'accent' : 'hint'} />
            <Column gap="xxs" grow>
              <Txt>{text}</Txt>
              {note ? (
                <Txt variant="small" tone="muted">
                  {note}
                </Txt>
              ) : null}
            </Column>
          </Tappable>
        );
      })}
    </Divided>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.snug,
    minHeight: Size.target,
    paddingVertical: Spacing.sm,
  },
});
