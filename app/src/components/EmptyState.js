// What a screen shows when it has nothing: why, and what to do next. `action` is a Button's props.
import { StyleSheet } from 'react-native';
import { Spacing } from '../constants/theme';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Txt from './Txt';

export default function EmptyState({ icon, title, hint, action }) {
  return (
    <Column center style={styles.empty}>
      <Icon name={icon} size="empty" tone="hint" />
      <Txt variant="heading" center>
        {title}
      </Txt>
      <Txt tone="muted" center>
        {hint}
      </Txt>
      {action ? <Button small style={styles.action} {...action} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: Spacing.md, paddingTop: Spacing.xxl, paddingBottom: Spacing.md },
  action: { marginTop: Spacing.sm, paddingHorizontal: Spacing.lg },
});
