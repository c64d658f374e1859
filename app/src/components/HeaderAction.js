// The action at the right of a header. Like the header's title, it keeps its size when text is enlarged.
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Txt from './Txt';

export default function HeaderAction({ title, icon, iconOnly, ...props }) {
  if (iconOnly) return <IconButton label={title} icon={icon} {...props} />;
  return (
    <Tappable style={styles.action} {...props}>
      {icon ? <Icon name={icon} tone="accent" /> : null}
      <Txt fixedSize tone="accent" style={styles.title}>
        {title}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    minHeight: Size.target,
    paddingHorizontal: Spacing.md,
  },
  title: { fontWeight: '600' },
});
