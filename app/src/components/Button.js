// A button. `link` and `dangerLink` are plain words; `small` is for a button inside a row or card.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Txt from './Txt';

const TEXT_TONES = {
  primary: 'onDark',
  danger: 'onDark',
  outline: 'accent',
  link: 'accent',
  dangerLink: 'bad',
};

export default function Button({ title, icon, variant = 'primary', small, grow, busy, style, ...props }) {
  const tone = TEXT_TONES[variant];
  return (
    <Tappable
      aria-busy={busy}
      style={[styles.base, styles[variant], small && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={Colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Txt variant={small ? 'small' : 'body'} tone={tone} center style={styles.title}>
        {title}
      </Txt>
    </Tappable>
  );
}

const plainWords = { minHeight: Size.target, paddingHorizontal: Spacing.sm };

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm - Spacing.xxs,
    minHeight: Size.mainButton,
    minWidth: Size.target,
    paddingHorizontal: Spacing.snug,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.md,
  },
  primary: { backgroundColor: Colors.accent },
  danger: { backgroundColor: Colors.bad },
  outline: { borderWidth: 1.5, borderColor: Colors.accent, backgroundColor: Colors.surface },
  link: plainWords,
  dangerLink: plainWords,
  small: { minHeight: Size.target },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { fontWeight: '600', flexShrink: 1 },
});
