// A titled group of MenuRows.
import { StyleSheet } from 'react-native';
import { Spacing } from '../constants/theme';
import Card from './Card';
import Column from './Column';
import Divided from './Divided';
import Txt from './Txt';

export default function Menu({ title, children }) {
  return (
    <Column>
      {title ? (
        <Txt variant="label" tone="muted" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Txt>
      ) : null}
      <Card flush>
        <Divided>{children}</Divided>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: Spacing.xs, marginLeft: Spacing.xs },
});
