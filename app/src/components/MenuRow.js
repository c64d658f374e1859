// One row of a Menu: an icon, what it does, and its present value in `detail`.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Colors, Radius, Size, Spacing, Tones } from '../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Tappable from './Tappable';
import Txt from './Txt';

export default function MenuRow({
  icon,
  tone = 'accent',
  title,
  detail,
  endIcon = 'chevron-forward',
  busy,
  ...props
}) {
  return (
    <Tappable style={styles.row} {...props}>
      {icon ? (
        <View style={[styles.square, { backgroundColor: Tones[tone].backgroundColor }]}>
          <Icon name={icon} tone={tone} />
        </View>
      ) : null}
      <Column gap="xxs" grow>
        <Txt tone={tone === 'bad' ? 'bad' : 'text'} style={styles.title}>
          {title}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </Column>
      {busy ? (
        <ActivityIndicator aria-hidden color={Colors.accent} />
      ) : (
        endIcon && <Icon name={endIcon} tone="hint" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.snug,
    minHeight: Size.mainButton,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.snug,
  },
  square: { padding: Spacing.sm, borderRadius: Radius.sm },
  title: { fontWeight: '600' },
});
