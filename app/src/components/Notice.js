// A tinted message, with an optional `action` ({ title, onPress }). Given an `error`, it shows that error.
import { StyleSheet } from 'react-native';
import { Radius, Spacing, Tones } from '../constants/theme';
import { messageFor } from '../utils/errors';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Txt from './Txt';

const ICONS = { good: 'checkmark-circle', warning: 'alert-circle', bad: 'alert-circle' };

export default function Notice({ error, tone = error ? 'bad' : 'accent', icon, title, text, action }) {
  const words = error ? messageFor(error) : text;
  if (!words && !title) return null;
  const { backgroundColor, borderColor } = Tones[tone];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor, borderColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
      <Column gap="xxs" grow style={styles.words}>
        {title ? <Txt variant="label">{title}</Txt> : null}
        {words ? <Txt variant="small">{words}</Txt> : null}
      </Column>
      {action ? <Button variant="link" small style={styles.action} {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: Spacing.snug, borderWidth: 1, borderRadius: Radius.md },
  words: { paddingVertical: Spacing.snug },
  action: { maxWidth: '40%', marginRight: -Spacing.sm },
});
