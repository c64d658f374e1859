// A spinner that says what it is waiting for.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Colors, Spacing } from '../constants/theme';
import Column from './Column';
import Txt from './Txt';

export default function Loading({ text }) {
  return (
    <Column gap="md" center style={styles.loading}>
      <ActivityIndicator aria-label={text} size="large" color={Colors.accent} />
      <Txt tone="muted" center>
        {text}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: Spacing.lg },
});
